import { useState } from 'react';
import TextButton from '../../../components/TextButton';
import DeleteAccountSheet from './DeleteAccountSheet';

export default function DeleteAccountButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label="Delete account" color="danger" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
