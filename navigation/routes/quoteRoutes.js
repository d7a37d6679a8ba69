import PriceBookPickerScreen from '../../screens/PriceBookPickerScreen';
import PriceBookScreen from '../../screens/PriceBookScreen';
import QuoteDetailsScreen from '../../screens/QuoteDetailsScreen';
import QuotePreviewScreen from '../../screens/QuotePreviewScreen';

export const ownerRoutes = {
  PriceBook: PriceBookScreen,
  PriceBookPicker: PriceBookPickerScreen,
  QuoteDetails: QuoteDetailsScreen,
  QuotePreview: QuotePreviewScreen,
};
