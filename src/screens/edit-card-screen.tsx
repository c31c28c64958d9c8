import { useEffect, useState, type ReactElement } from 'react';
import { CardDetailFields } from '../components/card-form/card-detail-fields';
import { ActionButton } from '../components/ui/action-button';
import { DiscardGuard } from '../components/ui/discard-guard';
import { ProblemNotice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { hasWordError, validateWords, type CustomCard } from '../domain/custom-card';
import { isCustomCard } from '../domain/library-card';
import { useCard } from '../hooks/use-library';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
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
  const { goBack } = useScreenNavigation();
  const { isPending, problem, runTask } = useTask();
  const [details, setDetails] = useState<CustomCardDetails>(card);
  const [isSaved, setIsSaved] = useState(false);
  const errors = validateWords(details, useLanguage());
  const hasChanges = (['wordEn', 'wordEs', 'deckId'] as const).some(
    (key) => details[key] !== card[key],
  );

  // Leaves only after a render in which removal is no longer prevented.
  useEffect(() => {
    if (isSaved) goBack();
  }, [goBack, isSaved]);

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
      header={<PageHeader title={cardForm.editTitle} />}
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
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </ParentPage>
  );
}
