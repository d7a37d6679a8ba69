import Bugsnag from '@bugsnag/expo';

const ERROR_CODE_PATTERN = /^[\w/-]{1,60}$/;

// A message can quote a document path or a user's text, so only the class, code and stack leave.
function removeMessages(event) {
  const code = event.originalError?.code;
  for (const error of event.errors)
    error.errorMessage = ERROR_CODE_PATTERN.test(code ?? '') ? String(code) : '[removed]';
}

/** Starts Bugsnag. Without `apiKey`, nothing leaves the phone. */
export function createCrashReporter(apiKey) {
  if (!apiKey) return { reportError: () => undefined, setUserId: () => undefined };
  const client = Bugsnag.start({
    apiKey,
    collectUserIp: false,
    // Console, network and error breadcrumbs would carry record contents.
    enabledBreadcrumbTypes: ['state', 'navigation'],
    // Bugsnag attaches rejected values and error causes as metadata.
    redactedKeys: [/./],
    onError: removeMessages,
  });
  return {
    reportError: (error) => client.notify(error),
    setUserId: (uid) => client.setUser(uid ?? undefined),
  };
}
