import CompanyDetailsForm from '../features/company/components/CompanyDetailsForm';

export default function CompanyDetailsScreen({ navigation }) {
  return <CompanyDetailsForm onSaved={navigation.goBack} />;
}
