import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import ConversionSheet from './ConversionSheet';
import CopyQuoteSheet from './CopyQuoteSheet';
import LineSheet from './LineSheet';

/** `sheet.name` is 'line' (with `line` to edit, or `kind` to add), 'copy', 'convert' or 'revise'. */
export default function QuoteSheets({ sheet, view, actions, onClose }) {
  const { quote, target, details } = view;
  if (sheet.name === 'line') {
    return <LineSheet view={view} line={sheet.line} kind={sheet.kind} onClose={onClose} />;
  }
  if (sheet.name === 'copy') {
    return <CopyQuoteSheet target={target} currency={details.currency} onClose={onClose} />;
  }
  // Another device can return the quote to draft while either remaining sheet is open.
  if (!quote?.sentSnapshot) return null;
  if (sheet.name === 'convert') return <ConversionSheet quote={quote} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={`Revise ${quote.number}?`}
      message="Your client has this version, so it stays as it is. Your changes go into a draft revision."
      confirmLabel="Revise"
      variant="primary"
      onConfirm={() => {
        onClose();
        actions.revise();
      }}
      onClose={onClose}
    />
  );
}
