function isProjectActive(project) {
  return !project.deleted && project.stage != 'closed';
}

match /companies/{companyId}/projects/{projectId} {
  // The company's list of active projects enforces the free plan.
  function isListedIfActive() {
    return !isProjectActive(request.resource.data)
      || (resource != null && isProjectActive(resource.data))
      || projectId in getAfter(getCompanyPath(companyId)).data.activeProjectIds;
  }

  // The purge counts 30 days from `deletedAt`, so it must be the server's time.
  function hasValidDeletionTime() {
    let data = request.resource.data;
    return data.deleted
      ? data.deletedAt == request.time || (resource.data.deleted && data.deletedAt == resource.data.deletedAt)
      : data.deletedAt == null;
  }

  allow read: if isCompanyOwner(companyId)
    || (isActiveMember(companyId) && request.auth.uid in resource.data.assigneeIds);
  allow create, update: if isCompanyOwner(companyId)
    && (resource == null || !resource.data.get('purged', false))
    && isValidProjectsWrite(getChangedKeys())
    && hasValidDeletionTime()
    && isListedIfActive();
}

// The owner's records, which the project's assignees read.

match /companies/{companyId}/tasks/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidTasksWrite(getChangedKeys());
}

match /companies/{companyId}/checklists/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidChecklistsWrite(getChangedKeys());
}

match /companies/{companyId}/checklistItems/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidChecklistItemsWrite(getChangedKeys());
}

match /companies/{companyId}/files/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidFilesWrite(getChangedKeys());
}

match /companies/{companyId}/materialItems/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidMaterialItemsWrite(getChangedKeys());
}

match /companies/{companyId}/permits/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidPermitsWrite(getChangedKeys());
}

match /companies/{companyId}/resources/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidResourcesWrite(getChangedKeys());
}

match /companies/{companyId}/floorplans/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidFloorplansWrite(getChangedKeys());
}

match /companies/{companyId}/floorplanPins/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidFloorplanPinsWrite(getChangedKeys());
}

// Private to the owner.
match /companies/{companyId}/feedback/{id} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidFeedbackWrite(getChangedKeys());
}

// Records that anyone on the project adds, and only their author changes.

match /companies/{companyId}/photos/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canContributeToProject(companyId) && isValidPhotosWrite(getChangedKeys());
}

match /companies/{companyId}/statusUpdates/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if canContributeToProject(companyId)
    && id == request.resource.data.recordId + '_' + request.auth.uid
    && isValidStatusUpdatesWrite(getChangedKeys());
}

// Only the owner's events may have no project.
match /companies/{companyId}/events/{id} {
  allow read: if canReadProjectChild(companyId);
  allow create, update: if (request.resource.data.projectId == null ? isCompanyOwner(companyId) : canContributeToProject(companyId))
    && request.resource.data.end >= request.resource.data.start
    && isValidEventsWrite(getChangedKeys());
}

// Hours worked still sync after their author is taken off the project.
match /companies/{companyId}/timeEntries/{id} {
  allow read: if isCompanyOwner(companyId)
    || isMissingForMember(companyId)
    || (isActiveMember(companyId) && isUser(resource.data.ownerId));
  allow create, update: if isActiveMember(companyId)
    && hasLiveProject(companyId)
    && (request.resource.data.end == null || request.resource.data.end > request.resource.data.start)
    && isValidTimeEntriesWrite(getChangedKeys());
}
