import type { ReactElement } from 'react';
import { LIMITS } from '../../domain/limits';
import { useClosets, useRecordActions } from '../../stores/recordHooks';
import { NameSheet } from '../common/NameSheet';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  onCreated?: (closet: { id: string; name: string }) => void;
};

export function NewClosetSheet({ isOpen, onClose, onCreated }: Props): ReactElement {
  const closets = useClosets();
  const { createRecord } = useRecordActions();

  function createCloset(name: string): void {
    const id = createRecord('closet', { name, sortOrder: (closets.at(-1)?.sortOrder ?? 0) + 1 });
    onClose();
    onCreated?.({ id, name });
  }

  return (
    <NameSheet
      title="New closet"
      label="Closet name"
      placeholder="Winter storage, Cabin, Work…"
      submitLabel="Create closet"
      maxLength={LIMITS.closetNameLength}
      isOpen={isOpen}
      onSubmit={createCloset}
      onClose={onClose}
    />
  );
}
