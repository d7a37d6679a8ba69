match /forumPosts/{postId} {
  allow read: if isUser(resource.data.authorId);
}
