import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import Notice from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useWorkspace } from '../../../hooks/useSession';
import { formatCount } from '../../../utils/text';
import DocumentPreview from '../../documents/components/DocumentPreview';
import ShareDocumentButton from '../../documents/components/ShareDocumentButton';
import { createHandoverDocument } from '../services/createHandoverDocument';

function describeMissingMedia({ missingPhotoCount, isSignatureMissing }) {
  const names = [
    isSignatureMissing && 'the signature',
    missingPhotoCount > 0 && formatCount(missingPhotoCount, 'photo'),
  ].filter(Boolean);
  return (
    names.length > 0 &&
    `Not on this phone yet, so left out: ${names.join(' and ')}. Connect and try again.`
  );
}

export default function HandoverPreview({ project }) {
  const workspace = useWorkspace();
  const { crashReporter } = useServices();
  const {
    data: document,
    error,
    refetch,
  } = useQuery({
    queryKey: ['handoverDocument', project.id],
    queryFn: () => createHandoverDocument(workspace, project),
    // The document embeds its images, and must be rebuilt from the records on each visit.
    gcTime: 0,
  });
  useEffect(() => {
    if (error) crashReporter.reportError(error);
  }, [error, crashReporter]);

  const retryAction = { label: 'Try again', onPress: refetch };
  const missingMediaMessage = document && describeMissingMedia(document);
  return (
    <DocumentPreview title="Handover PDF" document={document}>
      {error && (
        <Notice
          kind="error"
          message="The handover couldn’t be put together."
          action={retryAction}
        />
      )}
      {missingMediaMessage && (
        <Notice kind="warning" message={missingMediaMessage} action={retryAction} />
      )}
      <ShareDocumentButton document={document} />
    </DocumentPreview>
  );
}
