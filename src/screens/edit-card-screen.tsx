import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { CardDetailFields } from '../components/card-form/card-detail-fields';
import { ActionButton } from '../components/ui/action-button';
import { ConfirmationDialog } from '../components/ui/confirmation-dialog';
import { ProblemNotice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { hasWordError, validateWords, type CustomCard } from '../domain/custom-card';
import { isCustomCard } from '../domain/library-card';
import { useIsGateOpen } from '../hooks/use-gate-lock';
import { useCard } from '../hooks/use-library';
import { useLanguage, useMessages } from '../hooks/use-settings';
import { useTask } from '../hooks/use-task';
import { editCustomCard, type CustomCardDetails } from '../use-cases/cards/update-custom-card';
import { NotFoundScreen } from './not-found-screen';

export function EditCardScreen({ cardId }: { cardId: string }): ReactElement {
  const card = useCard(cardId);
  return card && isCustomCard(card) ? <CardEditor key={card.id} card={card} /> : <NotFoundScreen />;
}

function CardEditor({ card }: { card: CustomCard }): ReactElement {
  const { cardForm, common } = useMessages();
  const router = useRouter();
  const navigation = useNavigation();
  const isGateOpen = useIsGateOpen();
  const { isPending, problem, runTask } = useTask();
  const [details, setDetails] = useState<CustomCardDetails>(card);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const errors = validateWords(details, useLanguage());
  const hasChanges = (['wordEn', 'wordEs', 'deckId'] as const).some(
    (key) => details[key] !== card[key],
  );

  usePreventRemove(hasChanges && !isSaved && isGateOpen, ({ data }) => {
    setBlockedAction(data.action);
  });

  // Leaves only after a render in which removal is no longer prevented.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved, router]);

  const handleSave = (): void => {
    if (hasWordError(errors)) return;
    runTask(
      (context) => editCustomCard(context, card.id, details),
      () => {
        setIsSaved(true);
      },
    );
  };

  return (
    <ParentPage
      header={<PageHeader title={cardForm.editTitle} onBack={router.back} />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <ActionButton label={common.save} isPending={isPending} onPress={handleSave} />
        </>
      }
    >
      <PageScroll>
        <CardDetailFields
          hasSubmitted
          details={details}
          errors={errors}
          onChange={(change) => {
            setDetails({ ...details, ...change });
          }}
        />
      </PageScroll>
      {blockedAction && (
        <ConfirmationDialog
          title={cardForm.discardTitle}
          body={cardForm.discardBody}
          confirmLabel={cardForm.discardConfirm}
          onConfirm={() => {
            navigation.dispatch(blockedAction);
          }}
          onClose={() => {
            setBlockedAction(null);
          }}
        />
      )}
    </ParentPage>
  );
}
