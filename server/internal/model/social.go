package model

import "threefold/server/internal/encryption"

// CommentTextColumn holds a comment's text.
const CommentTextColumn encryption.Column = "comments.text_ciphertext"
