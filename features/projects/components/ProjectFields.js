import { StyleSheet } from 'react-native';
import FormDateField from '../../../components/forms/FormDateField';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import ClientField from './ClientField';
import SiteField from './SiteField';

export default function ProjectFields({ form }) {
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label="Job title"
        placeholder="What’s the job?"
        nextName="address"
      />
      <SiteField form={form} />
      <ClientField form={form} />
      <Row gap="md" align="flex-start" wraps>
        <FormDateField form={form} name="startDate" label="Start date" style={styles.date} />
        <FormDateField form={form} name="dueDate" label="Due date" isOptional style={styles.date} />
      </Row>
      <FormTextField form={form} name="description" label="Description" multiline />
      <FormTextField
        form={form}
        name="accessNotes"
        label="Site access"
        hint="Keys, parking, pets. Everyone on the job sees this."
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 130 } });
