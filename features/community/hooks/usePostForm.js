import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { createPost, updatePost } from '../services/forumCommands';
import { POST_SCHEMA } from '../services/postSchema';

/** Edits `post`, or without one creates a post, in `threadId` when given. */
export function usePostForm({ post, threadId, onSaved }) {
  const workspace = useWorkspace();
  return useSchemaForm({
    schema: POST_SCHEMA,
    defaultValues: { title: post?.title ?? '', body: post?.body ?? '' },
    onSubmit: async (values, changedValues) => {
      if (post) await updatePost(workspace, post, changedValues);
      else await createPost(workspace, { ...values, threadId });
      onSaved();
    },
  });
}
