import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import { useCompany } from '../../../hooks/useRecords';
import { useQuoteActions } from '../hooks/useQuoteActions';
import { useQuoteView } from '../hooks/useQuoteView';
import QuoteFooter from './QuoteFooter';
import QuoteHeading from './QuoteHeading';
import QuoteLineList from './QuoteLineList';
import QuoteLinks from './QuoteLinks';
import QuoteSheets from './QuoteSheets';

function QuoteEditor({ project, company }) {
  const [quoteId, showVersion] = useState(null);
  const [sheet, openSheet] = useState(null);
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const view = useQuoteView({ project, company, quoteId });
  const actions = useQuoteActions({ project, view, openSheet, showVersion });
  const isReordering = isReorderRequested && view.isEditable;

  if (!view.quote && !view.canManage) {
    return (
      <EmptyState
        icon="document-text-outline"
        tone="grey"
        title="No quote"
        message="This project was closed without one. Reopen it to write a quote."
      />
    );
  }

  return (
    <>
      <QuoteLineList
        // A new key scrolls to the top, where the number and the status notice are.
        key={`${quoteId}:${view.status}`}
        view={view}
        isReordering={isReordering}
        openSheet={openSheet}
        header={<QuoteHeading view={view} actions={actions} />}
        footer={
          isReordering ? null : (
            <QuoteLinks
              view={view}
              actions={actions}
              onReorder={() => setIsReorderRequested(true)}
            />
          )
        }
      />
      <QuoteFooter
        view={view}
        actions={actions}
        isReordering={isReordering}
        onReorderEnd={() => setIsReorderRequested(false)}
      />
      {sheet && (
        <QuoteSheets sheet={sheet} view={view} actions={actions} onClose={() => openSheet(null)} />
      )}
    </>
  );
}

export default function QuoteSegment({ project }) {
  const company = useCompany();
  return company ? <QuoteEditor project={project} company={company} /> : null;
}
