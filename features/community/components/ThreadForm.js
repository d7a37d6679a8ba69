import { useNavigation } from '@react-navigation/native';
import FormScreen from '../../../components/forms/FormScreen';
import FormTextField from '../../../components/forms/FormTextField';
import Notice from '../../../components/Notice';
import { useUser } from '../../../hooks/useRecords';
import { usePostForm } from '../hooks/usePostForm';
import GuidelinesGate from './GuidelinesGate';
import PostBodyField from './PostBodyField';

/** Edits the first post `post`, or without one starts a thread. */
export default function ThreadForm({ post }) {
  const navigation = useNavigation();
  const user = useUser();
  const goBack = () => navigation.goBack();
  const form = usePostForm({ post, onSaved: goBack });
  return (
    <>
      <FormScreen
        form={form}
        title={post ? 'Edit post' : 'New post'}
        submitLabel={post ? 'Save' : 'Post'}
      >
        <FormTextField
          form={form}
          name="title"
          label="Title (optional)"
          placeholder="Your question in a line"
          nextName="body"
        />
        <PostBodyField
          form={form}
          label="Your post"
          placeholder="What’s the job, and what have you tried?"
        />
        <Notice
          icon="people-outline"
          message={`Everyone on Setout can read this, under the name ${post?.authorName ?? user?.name}. Leave out clients’ names and addresses.`}
          action={{
            label: 'Community guidelines',
            onPress: () => navigation.navigate('CommunityGuidelines'),
          }}
        />
      </FormScreen>
      <GuidelinesGate onDecline={goBack} />
    </>
  );
}
