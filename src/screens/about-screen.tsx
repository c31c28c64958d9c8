import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../assets/app/icon.png';
import appConfig from '../../app.json';
import { ChildText } from '../components/ui/child-text';
import { LinkRow } from '../components/ui/link-row';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { ParentText } from '../components/ui/parent-text';
import { Picture } from '../components/ui/picture';
import { RowContent } from '../components/ui/row-content';
import { RowGroup } from '../components/ui/row-group';
import { LICENSES } from '../data/generated/credits';
import { useMessages } from '../hooks/use-settings';
import { APP_NAME } from '../i18n/messages';
import { colors } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';

export function AboutScreen(): ReactElement {
  const { about } = useMessages();
  return (
    <ParentPage header={<PageHeader title={about.title} />}>
      <PageScroll>
        <View style={styles.identity}>
          <Picture source={appIcon} style={styles.icon} />
          <ChildText fontSize={30} color={colors.accentStrong}>
            {APP_NAME}
          </ChildText>
          <ParentText variant="caption">{about.formatVersion(appConfig.expo.version)}</ParentText>
        </View>
        <RowGroup>
          <RowContent isLabelStrong label={about.privacyTitle} detail={about.privacyBody} />
          <RowContent isLabelStrong label={about.backupTitle} detail={about.backupBody} />
          <RowContent isLabelStrong label={about.voicesTitle} detail={about.voicesBody} />
        </RowGroup>
        <RowGroup>
          <LinkRow icon="people-outline" label={about.credits} href="/settings/about/credits" />
        </RowGroup>
        <RowGroup title={about.licenses}>
          {LICENSES.map(({ id, name }) => (
            <LinkRow
              key={id}
              icon="document-text-outline"
              label={name}
              href={{ pathname: '/settings/about/license', params: { licenseId: id } }}
            />
          ))}
        </RowGroup>
      </PageScroll>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: { borderRadius: radius.tile, height: 88, marginBottom: spacing.sm, width: 88 },
});
