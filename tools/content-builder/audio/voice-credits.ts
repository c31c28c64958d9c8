import type { Credit } from '../../../src/domain/credit';

export const VOICE_CREDITS: Credit[] = [
  {
    kind: 'voice',
    titleEn: 'English voice',
    titleEs: 'Voz en inglés',
    author: 'Carnegie Mellon University; Nagoya Institute of Technology',
    licenseId: 'LicenseRef-EST-2003',
    packageName: 'festvox-us-slt-hts',
    path: 'usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice',
    sourceUrl: 'http://festvox.org/packed/festival/2.1/',
  },
  {
    kind: 'voice',
    titleEn: 'Spanish voice',
    titleEs: 'Voz en español',
    author: 'Universitat Politècnica de Catalunya; Antonio Bonafonte',
    licenseId: 'LGPL-2.1-or-later',
    packageName: 'festvox-ca-ona-hts',
    path: 'usr/share/festival/voices/catalan/upc_ca_ona_hts/hts/upc_ca_ona.htsvoice',
    sourceUrl: 'http://festcat.talp.cat/download.php',
  },
];
