import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { pageContentStyle, PageHeader, ParentPage } from '../components/ui/parent-page';
import { RowContent } from '../components/ui/row-content';
import { GroupedRow } from '../components/ui/row-group';
import { CREDITS, LICENSES } from '../data/generated/credits';
import type { Credit } from '../domain/credit';
import { useLanguage, useMessages } from '../hooks/use-settings';

const LICENSE_NAMES = new Map(LICENSES.map(({ id, name }) => [id, name]));

export function CreditsScreen(): ReactElement {
  const { about } = useMessages();
  const language = useLanguage();

  const formatDetail = (credit: Credit): string =>
    [
      `${credit.author ?? about.unknownAuthor} · ${LICENSE_NAMES.get(credit.licenseId) ?? credit.licenseId}`,
      credit.sourceUrl ?? credit.packageName,
    ].join('\n');

  return (
    <ParentPage header={<PageHeader title={about.credits} />}>
      <FlatList
        tabIndex={0}
        data={CREDITS}
        contentContainerStyle={pageContentStyle}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={CREDITS.length}>
            <RowContent
              isLabelStrong
              label={`${about.creditKinds[item.kind]}: ${language === 'es' ? item.titleEs : item.titleEn}`}
              detail={formatDetail(item)}
            />
          </GroupedRow>
        )}
      />
    </ParentPage>
  );
}
