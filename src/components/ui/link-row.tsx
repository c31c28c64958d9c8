import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../hooks/use-screen-navigation';
import { ActionRow } from './action-row';
import type { IconName } from './icon';

interface LinkRowProps {
  icon: IconName;
  label: string;
  href: Href;
  value?: string;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <ActionRow
      {...rowProps}
      onPress={() => {
        openScreen(href);
      }}
    />
  );
}
