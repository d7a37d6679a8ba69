function getPostPath(postId) {
  return /databases/$(database)/documents/forumPosts/$(postId);
}

// Only moderateReportedPost changes `hidden` and `reportCount`.
match /forumPosts/{postId} {
  // A rename may be in the same batch, queued before or after the post.
  function hasValidAuthor() {
    let userPath = /databases/$(database)/documents/users/$(request.auth.uid);
    let user = getAfter(userPath).data;
    let authorName = request.resource.data.authorName;
    return user.guidelinesAcceptedAt != null
      && (authorName == user.name || authorName == get(userPath).data.name);
  }

  function hasInitialServerFields() {
    let data = request.resource.data;
    return data.postedAt == request.time && data.hidden == false && data.reportCount == 0;
  }

  // A reply belongs to a first post, which may be in the same batch.
  function hasValidThread() {
    let threadId = request.resource.data.threadId;
    return threadId == null || getAfter(getPostPath(threadId)).data.threadId == null;
  }

  function hasValidContent() {
    let data = request.resource.data;
    return data.deleted
      ? data.title == '' && data.body == ''
      : data.body.trim() != '' && (data.threadId == null || data.title == '');
  }

  // An open thread listens to its first post, which may still be in its author's outbox.
  allow get: if request.auth != null && resource == null;
  allow read: if request.auth != null
    && (resource.data.hidden == false || isUser(resource.data.authorId));
  allow create: if isValidForumPostsWrite(getChangedKeys())
    && hasValidContent()
    && hasInitialServerFields()
    && hasValidAuthor()
    && hasValidThread();
  allow update: if isValidForumPostsWrite(getChangedKeys()) && hasValidContent();
}

// The document id allows one report per user and post. Only the reporter can read it.
match /forumPosts/{postId}/reports/{uid} {
  allow get: if isUser(uid);
  allow create: if isUser(uid)
    && isValidReportsWrite(getChangedKeys())
    && get(getPostPath(postId)).data.authorId != uid;
}

// Written by scripts/publishArticles.js.
match /articles/{articleId} {
  allow read: if request.auth != null;
}
