import FormSheet from '../../../components/forms/FormSheet';
import { usePostForm } from '../hooks/usePostForm';
import PostBodyField from './PostBodyField';

/** Edits the reply `post`, or without one replies to `threadId`. */
export default function ReplySheet({ post, threadId, onSaved, onClose }) {
  const form = usePostForm({ post, threadId, onSaved: onSaved ?? onClose });
  return (
    <FormSheet
      form={form}
      title={post ? 'Edit reply' : 'Reply'}
      submitLabel={post ? 'Save' : 'Post reply'}
      onClose={onClose}
    >
      <PostBodyField form={form} label="Your reply" autoFocus />
    </FormSheet>
  );
}
