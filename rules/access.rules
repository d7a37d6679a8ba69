// Who the caller is. Each get() counts toward 10 lookups a query and 20 a batch.

function isUser(uid) {
  return request.auth != null && request.auth.uid == uid;
}

function getCompanyPath(companyId) {
  return /databases/$(database)/documents/companies/$(companyId);
}

function getProjectPath(companyId, projectId) {
  return /databases/$(database)/documents/companies/$(companyId)/projects/$(projectId);
}

function isCompanyOwner(companyId) {
  return request.auth != null && get(getCompanyPath(companyId)).data.ownerId == request.auth.uid;
}

function isActiveMember(companyId) {
  return request.auth != null
    && get(/databases/$(database)/documents/companies/$(companyId)/members/$(request.auth.uid)).data.status == 'active';
}

function isAssignee(companyId, projectId) {
  return isActiveMember(companyId)
    && request.auth.uid in get(getProjectPath(companyId, projectId)).data.assigneeIds;
}

// A member may learn that a document is missing, which the app asks after a refused write.
function isMissingForMember(companyId) {
  return resource == null && isActiveMember(companyId);
}

function canReadProjectChild(companyId) {
  return isCompanyOwner(companyId)
    || isMissingForMember(companyId)
    || isAssignee(companyId, resource.data.projectId);
}

// A purge deletes every child, so only a create needs the lookup.
function hasLiveProject(companyId) {
  return resource != null
    || !getAfter(getProjectPath(companyId, request.resource.data.projectId)).data.get('purged', false);
}

// For documents that only the company owner creates, and whose validator then admits only that user.
function canManageProjectChild(companyId) {
  return resource != null || (isCompanyOwner(companyId) && hasLiveProject(companyId));
}

function canContributeToProject(companyId) {
  return (isCompanyOwner(companyId) && hasLiveProject(companyId))
    || isAssignee(companyId, request.resource.data.projectId);
}
