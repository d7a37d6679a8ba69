import DocumentPreviewScreen from '../../screens/DocumentPreviewScreen';
import PriceBookPickerScreen from '../../screens/PriceBookPickerScreen';
import PriceBookScreen from '../../screens/PriceBookScreen';
import QuoteDetailsScreen from '../../screens/QuoteDetailsScreen';
import QuotePreviewScreen from '../../screens/QuotePreviewScreen';

export const ownerRoutes = {
  DocumentPreview: DocumentPreviewScreen,
  PriceBook: PriceBookScreen,
  PriceBookPicker: PriceBookPickerScreen,
  QuoteDetails: QuoteDetailsScreen,
  QuotePreview: QuotePreviewScreen,
};
