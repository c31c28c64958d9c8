import type { ReactElement } from 'react';
import { Notice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { ParentText } from '../components/ui/parent-text';
import { LICENSES } from '../data/generated/credits';
import type { License } from '../domain/credit';
import { useLicenseText } from '../hooks/use-license-text';
import { useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { NotFoundScreen } from './not-found-screen';

export function LicenseScreen({ licenseId }: { licenseId: string }): ReactElement {
  const license = LICENSES.find(({ id }) => id === licenseId);
  return license ? <LicensePage license={license} /> : <NotFoundScreen />;
}

function LicensePage({ license }: { license: License }): ReactElement {
  const { about } = useMessages();
  const { paragraphs, hasFailed } = useLicenseText(license);
  return (
    <ParentPage header={<PageHeader title={about.licenses} />}>
      <PageScroll>
        <ParentText role="heading" variant="strong">
          {license.name}
        </ParentText>
        {hasFailed && <Notice message={about.licenseUnreadable} />}
        {/* The first paragraph is the name. */}
        {paragraphs.slice(1).map((paragraph, index) => (
          <ParentText key={index} variant="caption" color={colors.text}>
            {paragraph}
          </ParentText>
        ))}
      </PageScroll>
    </ParentPage>
  );
}
