// Cloud Functions create a user and set `companyId`.
match /users/{uid} {
  allow get: if isUser(uid);
  allow update: if isValidUsersWrite(getChangedKeys());
}

// Cloud Functions create a company and set `plan`, `planExpiresAt` and `ownerId`.
match /companies/{companyId} {
  function hasProPlan() {
    return resource.data.plan == 'pro'
      && (resource.data.planExpiresAt == null || resource.data.planExpiresAt > request.time);
  }

  // The free plan allows 3 ids. An id leaves only when its project ends the batch inactive.
  function isActiveListValid() {
    let next = request.resource.data.activeProjectIds;
    let added = next.removeAll(resource.data.activeProjectIds);
    let removed = resource.data.activeProjectIds.removeAll(next);
    return added.size() + removed.size() <= 1
      && (added.size() == 0 || next.size() <= 3 || hasProPlan())
      && (removed.size() == 0 || !isProjectActive(getAfter(getProjectPath(companyId, removed[0])).data));
  }

  allow get: if isActiveMember(companyId);
  allow update: if isValidCompaniesWrite(getChangedKeys().difference(['activeProjectIds'].toSet()))
    && isActiveListValid();
}

// Roles are written only by Cloud Functions. A removed member can still see that they were.
match /companies/{companyId}/members/{uid} {
  allow read: if isActiveMember(companyId);
  allow get: if isUser(uid);
}

match /companies/{companyId}/memberProfiles/{uid} {
  allow read: if isActiveMember(companyId);
  allow create, update: if isUser(uid) && isActiveMember(companyId) && isValidMemberProfilesWrite(getChangedKeys());
}

match /companies/{companyId}/participants/{id} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if isCompanyOwner(companyId) && isValidParticipantsWrite(getChangedKeys());
}
