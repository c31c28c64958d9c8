import type { ReactElement } from 'react';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { ParentText } from '../components/ui/parent-text';
import { LICENSES } from '../data/generated/credits';
import { useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { NotFoundScreen } from './not-found-screen';

export function LicenseScreen({ licenseId }: { licenseId: string }): ReactElement {
  const { about } = useMessages();
  const license = LICENSES.find(({ id }) => id === licenseId);
  if (!license) return <NotFoundScreen />;

  // License files are wrapped for a terminal, so each paragraph is joined and wraps anew.
  const paragraphs = license.text.split(/\n\s*\n/).map((text) => text.replace(/\s+/g, ' ').trim());
  return (
    <ParentPage header={<PageHeader title={about.licenses} />}>
      <PageScroll>
        <ParentText role="heading" variant="strong">
          {license.name}
        </ParentText>
        {paragraphs.map((paragraph, index) => (
          <ParentText key={index} variant="caption" color={colors.text}>
            {paragraph}
          </ParentText>
        ))}
      </PageScroll>
    </ParentPage>
  );
}
