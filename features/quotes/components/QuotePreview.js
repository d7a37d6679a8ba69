import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Button from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import DocumentPreview from '../../documents/components/DocumentPreview';
import ShareDocumentButton from '../../documents/components/ShareDocumentButton';
import { useSendQuote } from '../hooks/useSendQuote';
import { createQuoteDocument } from '../services/createQuoteDocument';

/** The PDF of `quote`. A draft is sent from here, and a sent quote shared again. */
export default function QuotePreview({ project, quote }) {
  const navigation = useNavigation();
  const { canManage } = useProjectAccess(project);
  const createDocument = useCommand(createQuoteDocument);
  const [send, isSending] = useSendQuote();
  const [document, setDocument] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    createDocument(quote).then(({ isSuccess, value }) => {
      if (!isCurrent) return;
      if (isSuccess) setDocument(value);
      else navigation.goBack();
    });
    return () => {
      isCurrent = false;
    };
  }, [createDocument, navigation, quote]);

  async function handleSend() {
    const { isSuccess } = await send(quote);
    if (isSuccess && navigation.isFocused()) navigation.goBack();
  }

  return (
    <DocumentPreview title={`Quote ${quote.number}`} document={document}>
      {isSending || (canManage && quote.status === 'draft') ? (
        <Button label="Send" icon="paper-plane-outline" isBusy={isSending} onPress={handleSend} />
      ) : (
        <ShareDocumentButton document={document} />
      )}
    </DocumentPreview>
  );
}
