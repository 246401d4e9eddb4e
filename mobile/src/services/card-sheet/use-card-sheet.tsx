import { type ReactNode, useState } from 'react';
import { getAppServices } from '../app-services';
import type { CardSheetProps, CardSheetRequest } from './card-sheet';

interface CardSheetControls {
  /** Resolves to false when the user closes the sheet. */
  openCardSheet: (request: CardSheetRequest) => Promise<boolean>;
  cardSheet: ReactNode;
}

export function useCardSheet(): CardSheetControls {
  const [sheetProps, setSheetProps] = useState<CardSheetProps | null>(null);
  const { CardSheet } = getAppServices();

  async function openCardSheet(request: CardSheetRequest): Promise<boolean> {
    try {
      return await new Promise((onFinish, onError) =>
        setSheetProps({ request, onFinish, onError }),
      );
    } finally {
      setSheetProps(null);
    }
  }

  return { openCardSheet, cardSheet: sheetProps && <CardSheet {...sheetProps} /> };
}
