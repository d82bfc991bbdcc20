import type { PropsWithChildren, ReactElement, Ref, RefObject } from 'react';

/** The ref of a ScrollView or a FlashList. */
export type ScrollRef = RefObject<{ getScrollableNode(): unknown } | null>;

export interface SheetViewHandle {
  /** Resolves when the platform can present a file picker or its share sheet. */
  dismiss(): Promise<void>;
}

/** The platform's modal sheet. It is presented while it is mounted. */
export interface SheetViewProps extends PropsWithChildren {
  ref: Ref<SheetViewHandle>;
  /** The scrolling child, which a phone's sheet coordinates with its drag and the keyboard. */
  scrollRef: ScrollRef;
  /** Read by screen readers. */
  title: string;
  header: ReactElement;
  footer?: ReactElement;
  isFullHeight?: boolean;
  /** The sheet is hidden while this is false. A phone's sheet observes its native screen instead. */
  isScreenFocused: boolean;
  /** When false, the sheet stays open and the user's attempts call `onDismissAttempt`. */
  isDismissible: boolean;
  onPresented(): void;
  onDismissAttempt(): void;
  /** Called after the user has dismissed the sheet, and not after `dismiss`. */
  onDismissed(): void;
}
