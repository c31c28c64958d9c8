import { useState, type ReactElement } from 'react';
import { ActionRow } from './action-row';
import { ConfirmationDialog } from './confirmation-dialog';
import type { IconName } from './icon';

interface ConfirmedActionRowProps {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  question: { title: string; body: string; confirmLabel?: string };
  onConfirm: () => void;
}

/** A destructive row that asks first. */
export function ConfirmedActionRow(props: ConfirmedActionRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        kind="destructive"
        icon={props.icon ?? 'trash-outline'}
        label={props.label}
        isDisabled={props.isDisabled}
        onPress={() => {
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmationDialog
          {...props.question}
          onConfirm={props.onConfirm}
          onClose={() => {
            setIsConfirming(false);
          }}
        />
      )}
    </>
  );
}
