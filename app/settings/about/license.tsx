import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LicenseScreen } from '../../../src/screens/license-screen';

export default function LicenseRoute(): ReactElement {
  const { licenseId } = useLocalSearchParams<{ licenseId: string }>();
  return <LicenseScreen licenseId={licenseId} />;
}
