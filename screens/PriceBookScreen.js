import PriceBook from '../features/priceBook/components/PriceBook';
import { useCompany } from '../hooks/useRecords';

export default function PriceBookScreen() {
  const company = useCompany();
  return company ? <PriceBook currency={company.currency} /> : null;
}
