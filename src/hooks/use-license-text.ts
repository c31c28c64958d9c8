import { useEffect, useState } from 'react';
import type { License } from '../domain/credit';
import { useAppContext } from './use-app-context';

export interface LicenseText {
  /** Empty while the file loads. */
  paragraphs: string[];
  hasFailed: boolean;
}

export function useLicenseText({ textAsset }: License): LicenseText {
  const { files } = useAppContext().services;
  const [text, setText] = useState<LicenseText>({ paragraphs: [], hasFailed: false });

  useEffect(() => {
    files.readAssetText(textAsset).then(
      (fileText) => {
        // The file is wrapped for a terminal, so each paragraph is joined and wraps anew.
        const paragraphs = fileText
          .split(/\n\s*\n/)
          .map((lines) => lines.replace(/\s+/g, ' ').trim());
        setText({ paragraphs, hasFailed: false });
      },
      () => {
        setText({ paragraphs: [], hasFailed: true });
      },
    );
  }, [files, textAsset]);

  return text;
}
