/** The attribution of one third-party source file. */
export interface Credit {
  kind: 'photo' | 'sound' | 'voice' | 'font';
  /** What the file shows or plays, for example "dog". */
  titleEn: string;
  titleEs: string;
  author: string | null;
  /** The id of an entry in the license list. */
  licenseId: string;
  packageName: string;
  path: string;
  sourceUrl: string | null;
}

export interface License {
  /** SPDX identifier. */
  id: string;
  name: string;
  /** The asset id of a file with the name, an empty line and the text. */
  textAsset: number;
}
