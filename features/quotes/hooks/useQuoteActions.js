import { useNavigation } from '@react-navigation/native';
import { selectUnconvertedLines } from '../../../domain/quoteConversion';
import { useCommand } from '../../../hooks/useCommand';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useWorkspace } from '../../../hooks/useSession';
import { useDeleteProject } from '../../lifecycle/hooks/useDeleteProject';
import { reviseQuote } from '../services/draftCommands';
import {
  acceptQuote,
  clearQuoteAnswer,
  declineQuote,
  returnQuoteToDraft,
} from '../services/statusCommands';
import { useSendQuote } from './useSendQuote';

/** The press handlers for the quote in `view`. `openSheet` takes the `sheet` of QuoteSheets. */
export function useQuoteActions({ project, view: { quote, target }, openSheet, showVersion }) {
  const navigation = useNavigation();
  const { store, services } = useWorkspace();
  const [send, isSending] = useSendQuote();
  const accept = useCommand(acceptQuote);
  const decline = useCommand(declineQuote);
  const clearAnswer = useCommand(clearQuoteAnswer);
  const returnToDraft = useCommand(returnQuoteToDraft);
  const revise = useCommand(reviseQuote);
  const deleteWithUndo = useDeleteWithUndo();
  const deleteProject = useDeleteProject();

  async function acceptAndOfferConversion() {
    if (!(await accept(quote)).isSuccess) return;
    services.device.haptics.confirm();
    if (selectUnconvertedLines(store.getState(), quote).length > 0) openSheet({ name: 'convert' });
  }

  async function reviseAndShowDraft() {
    const { isSuccess, value: draft } = await revise(quote);
    if (isSuccess) showVersion(draft.id);
  }

  return {
    isSending,
    openSheet,
    showVersion,
    send: () => send(quote),
    accept: acceptAndOfferConversion,
    decline: () => decline(quote),
    clearAnswer: () => clearAnswer(quote),
    returnToDraft: () => returnToDraft(quote),
    revise: reviseAndShowDraft,
    deleteDraft: () => deleteWithUndo('quotes', quote, quote.number),
    deleteProject: () => deleteProject(project),
    openDetails: () => navigation.navigate('QuoteDetails', target),
    openPreview: () => navigation.navigate('QuotePreview', target),
    openPriceBook: () => navigation.navigate('PriceBookPicker', target),
    openSyncStatus: () => navigation.navigate('SyncStatus'),
  };
}
