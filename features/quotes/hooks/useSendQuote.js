import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useToast } from '../../../hooks/useToast';
import { sendQuote } from '../services/sendQuote';

/** As `useBusyCommand(sendQuote)`, and says so when the PDF went out without the logo. */
export function useSendQuote() {
  const [send, isSending] = useBusyCommand(sendQuote);
  const showToast = useToast();

  async function sendAndReport(quote) {
    const result = await send(quote);
    if (result.value?.isLogoMissing) {
      showToast({
        message: 'Your logo isn’t on this phone yet, so the PDF has none.',
        isError: true,
      });
    }
    return result;
  }

  return [sendAndReport, isSending];
}
