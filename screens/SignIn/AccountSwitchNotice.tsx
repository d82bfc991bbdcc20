import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { selectEditedDraft } from '../../stores/draftStore';
import { useStores } from '../../stores/StoresContext';

/** States what is lost when another account replaces the expired one of `email`. */
export function AccountSwitchNotice({
  email,
}: {
  email: string;
}): ReactElement {
  const editedTitle = useStore(useStores().draft, selectEditedDraft)?.title;
  return (
    <Notice
      message={`Using another account signs out ${email}.`}
      detail={
        editedTitle && `“${editedTitle}” isn't saved, and would be discarded.`
      }
    />
  );
}
