openapi: 3.0.3
info:
  title: Threefold API
  version: 1.0.0
  description: |
    The contract between the Threefold app and its server.

    Lengths count Unicode code points. Lists are `{results, nextCursor}`, and the last page has no
    `nextCursor`. Hidden content is 403 and an unknown id is 404. Until profile setup, operations
    without `x-profile-optional` answer 403 `profile_required`. Media URLs are relative to the
    API's base address. `ClientEvents` and `ServerEvents` give the Socket.IO payloads.

security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Answers 200 when the server is ready.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Emails a 6-digit sign-in code and invalidates the previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchanges a sign-in code for tokens. An unknown address gets a new account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotates the refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revokes the calling device's sign-in and push token.
      x-profile-optional: true
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /handle-availability:
    get:
      operationId: getHandleAvailability
      tags: [account]
      summary: Tells whether the caller can take a handle.
      x-profile-optional: true
      parameters:
        - name: handle
          in: query
          required: true
          schema: { $ref: '#/components/schemas/HandleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandleAvailability' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/profile:
    post:
      operationId: createProfile
      tags: [account]
      summary: Completes profile setup. A repeated call returns the existing profile.
      x-profile-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateProfileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Returns the caller's account.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Changes the given fields. Going public accepts pending follow requests.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Revokes every sign-in, hides all content at once and schedules its erasure.
      x-profile-optional: true
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/export:
    get:
      operationId: exportJournal
      tags: [export]
      summary: Streams the caller's journal as a ZIP archive.
      responses:
        '200':
          description: The archive.
          headers:
            X-Estimated-Bytes:
              description: The approximate archive size, for progress display.
              schema: { type: integer, format: int64 }
          content:
            application/zip:
              schema: { type: string, format: binary }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/entry-dates:
    get:
      operationId: listEntryDates
      tags: [journal]
      summary: Lists every date on which the caller has an entry, oldest first, in one page.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryDateList' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/entries:
    get:
      operationId: listMyEntries
      tags: [journal]
      summary: Lists or searches the caller's entries, newest date first.
      description: Every word of `query` must occur in the items, ignoring case and accents.
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: emotion
          in: query
          schema: { $ref: '#/components/schemas/Emotion' }
        - name: from
          in: query
          description: The earliest date, inclusive.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The latest date, inclusive.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/entries/{date}:
    get:
      operationId: getMyEntry
      tags: [journal]
      summary: Returns the caller's entry for a date.
      parameters:
        - $ref: '#/components/parameters/EntryDate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    put:
      operationId: saveEntry
      tags: [journal]
      summary: Creates or replaces the caller's entry for a date.
      description: Answers 409 `revision_conflict` with `currentEntry` when `baseRevision` is not the stored revision, and 409 `entry_deleted` when the entry was deleted elsewhere.
      parameters:
        - $ref: '#/components/parameters/EntryDate'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveEntryRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteEntry
      tags: [journal]
      summary: Deletes the caller's entry for a date, if there is one.
      parameters:
        - $ref: '#/components/parameters/EntryDate'
        - name: baseRevision
          in: query
          description: When given and not the stored revision, the answer is 409 `revision_conflict`.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/stats:
    get:
      operationId: getStats
      tags: [stats]
      summary: Summarizes the caller's entries in an inclusive range of at most 400 days.
      parameters:
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Stats' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Uploads one chunk of at most 2 MiB.
      description: A `byteOffset` other than the number of bytes received is answered 409 `offset_mismatch` with `receivedBytes`. A chunk for a finished upload returns its Media.
      x-profile-optional: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/UploadChunkRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Streams a media file. Supports `Range` and `If-None-Match`.
      x-profile-optional: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: query
          description: A video's thumbnail is its poster.
          schema: { type: string, enum: [thumbnail] }
      responses:
        '200':
          description: The whole file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '304': { description: The cached copy is current. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /ai/suggest:
    post:
      operationId: createSuggestions
      tags: [suggestions]
      summary: Returns three suggestions for a note. The note is not stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SuggestionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestionResult' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /ai/quota:
    get:
      operationId: getSuggestionQuota
      tags: [suggestions]
      summary: Returns the number of suggestion requests left until midnight UTC.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestionQuota' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /feed:
    get:
      operationId: listFeedEntries
      tags: [feed]
      summary: Lists followees' public and followers entries, most recently shared first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /entries/{id}:
    get:
      operationId: getEntry
      tags: [entries]
      summary: Returns one entry.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entry' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /entries/{id}/like:
    put:
      operationId: likeEntry
      tags: [likes]
      summary: Likes an entry.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: unlikeEntry
      tags: [likes]
      summary: Removes the caller's like.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /entries/{id}/likes:
    get:
      operationId: listLikers
      tags: [likes]
      summary: Lists the users who liked an entry, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /entries/{id}/comments:
    get:
      operationId: listComments
      tags: [comments]
      summary: Lists an entry's comments, oldest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      operationId: createComment
      tags: [comments]
      summary: Adds a comment. A repeated `clientId` returns the same comment, or 404 once that is deleted.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCommentRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /comments/{id}:
    delete:
      operationId: deleteComment
      tags: [comments]
      summary: Deletes a comment, as its author or the entry's author.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users:
    get:
      operationId: searchUsers
      tags: [users]
      summary: Searches names and handles, ignoring case, accents, word order and a leading @.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}:
    get:
      operationId: getProfile
      tags: [users]
      summary: Returns a user's profile as the caller may see it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}/entries:
    get:
      operationId: listUserEntries
      tags: [users]
      summary: Lists a user's entries that the caller may see, newest date first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}/followers:
    get:
      operationId: listFollowers
      tags: [follows]
      summary: Lists a user's accepted followers, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}/following:
    get:
      operationId: listFollowees
      tags: [follows]
      summary: Lists the users whom a user follows, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}/follow:
    put:
      operationId: followUser
      tags: [follows]
      summary: Follows a public account, or requests to follow a private one.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FollowState' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: unfollowUser
      tags: [follows]
      summary: Unfollows, or cancels a request.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/followers/{userId}:
    delete:
      operationId: removeFollower
      tags: [follows]
      summary: Removes a follower.
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /follow-requests:
    get:
      operationId: listFollowRequests
      tags: [follows]
      summary: Lists the users who wait for approval, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /follow-requests/{userId}/approve:
    post:
      operationId: approveFollowRequest
      tags: [follows]
      summary: Approves a follow request.
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /follow-requests/{userId}:
    delete:
      operationId: declineFollowRequest
      tags: [follows]
      summary: Declines a follow request.
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /users/{id}/block:
    put:
      operationId: blockUser
      tags: [blocks]
      summary: Blocks a user and removes follows in both directions.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: unblockUser
      tags: [blocks]
      summary: Unblocks a user. No follow is restored.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/blocks:
    get:
      operationId: listBlockedUsers
      tags: [blocks]
      summary: Lists the users whom the caller has blocked, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: Lists notifications, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Marks the given notifications as read, or all of them when `ids` is absent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkNotificationsReadRequest' }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/badges:
    get:
      operationId: getBadges
      tags: [badges]
      summary: Returns the counts behind the tab and header badges.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/notification-prefs:
    get:
      operationId: getNotificationPrefs
      tags: [notificationPrefs]
      summary: Returns the notification preferences.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPrefs' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    patch:
      operationId: updateNotificationPrefs
      tags: [notificationPrefs]
      summary: Changes the given preferences only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateNotificationPrefsRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPrefs' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [push]
      summary: Stores the calling device's push token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: unregisterPushToken
      tags: [push]
      summary: Deletes the calling device's push token.
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/push-messages:
    get:
      operationId: listPushMessages
      tags: [push]
      summary: Lists, as pushes, the 20 newest unread notifications since the device registered.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushMessageList' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /announcements/{id}:
    get:
      operationId: getAnnouncement
      tags: [announcements]
      summary: Returns an announcement.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /conversations:
    get:
      operationId: listConversations
      tags: [conversations]
      summary: Lists conversations that hold a message, most recently active first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      operationId: openConversation
      tags: [conversations]
      summary: Returns the conversation with a user, creating it if needed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpenConversationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /chats/{id}:
    get:
      operationId: getChat
      tags: [chats]
      summary: Returns a chat.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    patch:
      operationId: updateChat
      tags: [chats]
      summary: Mutes or unmutes a chat for the caller.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateChatRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /chats/{id}/messages:
    get:
      operationId: listMessages
      tags: [messages]
      summary: Lists a chat's messages by sequence number.
      description: Newest first, or oldest first with `after`. `nextCursor` is the next value of `before` or `after`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: before
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - name: after
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /messages/{id}:
    delete:
      operationId: deleteMessage
      tags: [messages]
      summary: Deletes a message, as its sender or a leader or coleader of the chat's community.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities:
    get:
      operationId: listCommunities
      tags: [communities]
      summary: Lists the caller's active and pending communities or, with `query`, searches all by name.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommunityPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      operationId: createCommunity
      tags: [communities]
      summary: Creates a community that the caller leads. A repeated `clientId` returns the same one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCommunityRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}:
    get:
      operationId: getCommunity
      tags: [communities]
      summary: Returns a community as the caller may see it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    patch:
      operationId: updateCommunity
      tags: [communities]
      summary: Changes the given fields, as the leader. Opening a community approves its join requests, except those of removed members.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateCommunityRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: deleteCommunity
      tags: [communities]
      summary: Deletes a community, as the leader. Its entries become private.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/prompt:
    put:
      operationId: pinCommunityPrompt
      tags: [communities]
      summary: Pins a question, as a leader or coleader.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityPromptRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: unpinCommunityPrompt
      tags: [communities]
      summary: Removes the pinned question, as a leader or coleader.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/feed:
    get:
      operationId: listCommunityEntries
      tags: [communityFeed]
      summary: Lists a community's entries, most recently shared first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/entries/{entryId}:
    delete:
      operationId: removeCommunityEntry
      tags: [communityFeed]
      summary: Makes an entry of the community private, as a leader or coleader.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: entryId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/membership:
    put:
      operationId: joinCommunity
      tags: [communities]
      summary: Joins a community, or requests to join it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: leaveCommunity
      tags: [communities]
      summary: Leaves a community, or cancels a request. Its only member deletes it by leaving.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/members:
    get:
      operationId: listMembers
      tags: [members]
      summary: Lists memberships, as a leader or coleader. Requests come first, then members by role.
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/MembershipStatus' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /communities/{id}/members/{userId}:
    patch:
      operationId: updateMember
      tags: [members]
      summary: Approves a request or changes a role. Role `leader` transfers leadership.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/UserId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMemberRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: removeMember
      tags: [members]
      summary: Removes a member or declines a request.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Reports content that the caller can see. A repeated `clientId` is stored once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReportRequest' }
      responses:
        '204': { description: Done. }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /legal/{document}:
    get:
      operationId: getLegalDocument
      tags: [legal]
      summary: Returns the terms or the privacy policy.
      security: []
      parameters:
        - name: document
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LegalDocumentName' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LegalDocument' }
        4XX: { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    EntryDate:
      name: date
      in: path
      required: true
      description: The author's local date.
      schema: { type: string, format: date }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`. Absent or empty for the first page.
      allowEmptyValue: true
      schema: { type: string, maxLength: 512 }
    Limit:
      name: limit
      in: query
      description: The page size, 20 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }
    Query:
      name: query
      in: query
      allowEmptyValue: true
      schema: { $ref: '#/components/schemas/SearchQuery' }

  responses:
    Refused:
      description: The request was refused; `code` gives the cause.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unavailable:
      description: The server is overloaded or a dependency failed. The request can be retried.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # Input limits. The app's forms read them from here. PostgreSQL cannot store NUL.
    EmailInput: { type: string, minLength: 1, maxLength: 320, pattern: '^[^\x00]*$' }
    CodeInput: { type: string, minLength: 1, maxLength: 32, pattern: '^[^\x00]*$' }
    HandleInput:
      description: Must be a Handle once trimmed, lowercased and stripped of a leading @.
      type: string
      maxLength: 64
      pattern: '^[^\x00]*$'
    Handle: { type: string, minLength: 3, maxLength: 20, pattern: '^[a-z0-9_]*$' }
    DisplayName: { type: string, minLength: 1, maxLength: 50, pattern: '^[^\x00]*$' }
    Bio: { type: string, maxLength: 160, pattern: '^[^\x00]*$' }
    ItemText: { type: string, maxLength: 500, pattern: '^[^\x00]*$' }
    NoteText: { type: string, minLength: 1, maxLength: 300, pattern: '^[^\x00]*$' }
    CommentText: { type: string, minLength: 1, maxLength: 300, pattern: '^[^\x00]*$' }
    MessageText: { type: string, minLength: 1, maxLength: 2000, pattern: '^[^\x00]*$' }
    SearchQuery: { type: string, maxLength: 100, pattern: '^[^\x00]*$' }
    CommunityName: { type: string, minLength: 3, maxLength: 40, pattern: '^[^\x00]*$' }
    CommunityDescription: { type: string, maxLength: 300, pattern: '^[^\x00]*$' }
    CommunityPrompt: { type: string, minLength: 1, maxLength: 140, pattern: '^[^\x00]*$' }
    ReportDetails: { type: string, maxLength: 1000, pattern: '^[^\x00]*$' }

    Problem:
      description: RFC 9457 problem details.
      type: object
      additionalProperties: false
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: The cause in technical English. }
        field: { type: string, description: The request field or parameter at fault. }
        currentEntry: { $ref: '#/components/schemas/Entry' }
        receivedBytes: { type: integer, format: int64 }
        retryAfterSec: { type: integer }

    ProblemCode:
      type: string
      enum:
        - invalid_input
        - unauthenticated
        - forbidden
        - not_found
        - payload_too_large
        - rate_limited
        - unavailable
        - internal_error
        - code_incorrect
        - code_expired
        - account_suspended
        - profile_required
        - handle_taken
        - future_date
        - revision_conflict
        - entry_deleted
        - offset_mismatch
        - media_unavailable
        - media_unsupported
        - media_corrupt
        - media_too_large
        - media_too_long
        - media_too_many_pixels
        - range_not_satisfiable
        - quota_exceeded
        - cannot_message
        - not_a_member
        - role_required
        - leadership_transfer_required
        - limit_reached

    Health:
      type: object
      additionalProperties: false
      required: [isReady]
      properties:
        isReady: { type: boolean }

    # Sign-in and account
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }

    VerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        code: { $ref: '#/components/schemas/CodeInput' }

    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 1024 }

    Tokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }

    HandleAvailability:
      type: object
      additionalProperties: false
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }

    CreateProfileRequest:
      type: object
      additionalProperties: false
      required: [handle, displayName, isPrivate, termsAccepted]
      properties:
        handle: { $ref: '#/components/schemas/HandleInput' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        isPrivate: { type: boolean }
        avatarMediaId: { type: string, format: uuid }
        termsAccepted: { type: boolean }

    UpdateMeRequest:
      type: object
      additionalProperties: false
      properties:
        handle: { $ref: '#/components/schemas/HandleInput' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        bio: { $ref: '#/components/schemas/Bio' }
        isPrivate: { type: boolean }
        avatarMediaId: { type: string, format: uuid, nullable: true }
        defaultVisibility: { $ref: '#/components/schemas/DefaultVisibility' }

    DefaultVisibility: { type: string, enum: [public, followers, private] }

    User:
      description: The caller's own account.
      type: object
      additionalProperties: false
      required: [id, email, handle, displayName, bio, isPrivate, defaultVisibility, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        handle: { $ref: '#/components/schemas/Handle' }
        displayName: { type: string }
        avatarUrl: { type: string }
        bio: { type: string }
        isPrivate: { type: boolean }
        defaultVisibility: { $ref: '#/components/schemas/DefaultVisibility' }
        createdAt: { type: string, format: date-time }

    # Journal
    Emotion: { type: string, enum: [joyful, calm, grateful, hopeful, tired, sad, anxious] }

    Visibility: { type: string, enum: [public, followers, private, community] }

    SaveEntryRequest:
      description: Blank items are dropped, and one item must remain.
      type: object
      additionalProperties: false
      required: [idempotencyKey, items, visibility]
      properties:
        idempotencyKey: { type: string, format: uuid }
        baseRevision: { type: integer, format: int64, minimum: 0 }
        items:
          type: array
          minItems: 1
          maxItems: 3
          items: { $ref: '#/components/schemas/ItemText' }
        emotion: { $ref: '#/components/schemas/Emotion' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        communityId: { type: string, format: uuid }
        mediaIds:
          type: array
          maxItems: 4
          uniqueItems: true
          items: { type: string, format: uuid }

    Entry:
      description: Counts include only what the caller may see.
      type: object
      additionalProperties: false
      required:
        [
          id,
          authorId,
          author,
          date,
          items,
          visibility,
          media,
          likeCount,
          commentCount,
          isLiked,
          revision,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        date: { type: string, format: date }
        items: { type: array, items: { type: string } }
        emotion: { $ref: '#/components/schemas/Emotion' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        communityId: { type: string, format: uuid }
        communityName: { type: string }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        likeCount: { type: integer }
        commentCount: { type: integer }
        isLiked: { type: boolean }
        revision: { type: integer, format: int64 }
        sharedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    EntryPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Entry' } }
        nextCursor: { type: string }

    EntryDateList:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { type: string, format: date } }

    Stats:
      description: The previous period has the same length and ends the day before `from`.
      type: object
      additionalProperties: false
      required: [entryCount, previousEntryCount, emotionCounts, topWords]
      properties:
        entryCount: { type: integer }
        previousEntryCount: { type: integer }
        emotionCounts: { type: array, items: { $ref: '#/components/schemas/EmotionCount' } }
        topWords: { type: array, items: { $ref: '#/components/schemas/WordCount' } }

    EmotionCount:
      type: object
      additionalProperties: false
      required: [emotion, count]
      properties:
        emotion: { $ref: '#/components/schemas/Emotion' }
        count: { type: integer }

    WordCount:
      type: object
      additionalProperties: false
      required: [word, count]
      properties:
        word: { type: string }
        count: { type: integer }

    SuggestionRequest:
      type: object
      additionalProperties: false
      required: [note]
      properties:
        note: { $ref: '#/components/schemas/NoteText' }

    SuggestionResult:
      type: object
      additionalProperties: false
      required: [suggestions, remainingRequestCount]
      properties:
        suggestions: { type: array, minItems: 3, maxItems: 3, items: { type: string } }
        remainingRequestCount: { type: integer }

    SuggestionQuota:
      type: object
      additionalProperties: false
      required: [remainingRequestCount]
      properties:
        remainingRequestCount: { type: integer }

    # Media
    MediaKind: { type: string, enum: [photo, video] }

    MediaStatus: { type: string, enum: [uploading, ready, failed] }

    UploadChunkRequest:
      type: object
      additionalProperties: false
      required: [clientId, kind, totalBytes, byteOffset, file]
      properties:
        clientId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        totalBytes: { type: integer, format: int64, minimum: 1 }
        byteOffset: { type: integer, format: int64, minimum: 0 }
        posterMediaId:
          description: For a video, the caller's ready photo that becomes its thumbnail.
          type: string
          format: uuid
        file: { type: string, format: binary }

    Media:
      description: Width and height are 0 until the status is ready.
      type: object
      additionalProperties: false
      required: [id, kind, url, width, height, status, receivedBytes]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        url: { type: string }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer }
        status: { $ref: '#/components/schemas/MediaStatus' }
        receivedBytes: { type: integer, format: int64 }

    # Social
    UserSummary:
      type: object
      additionalProperties: false
      required: [id, handle, displayName]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }

    FollowStatus:
      description: The caller's follow of another user.
      type: string
      enum: [none, pending, accepted]

    FollowState:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/FollowStatus' }

    ListedUser:
      type: object
      additionalProperties: false
      required: [id, handle, displayName, isPrivate, followStatus]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        isPrivate: { type: boolean }
        followStatus: { $ref: '#/components/schemas/FollowStatus' }

    UserPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ListedUser' } }
        nextCursor: { type: string }

    Profile:
      description: Counts include only what the caller may see.
      type: object
      additionalProperties: false
      required:
        [
          id,
          handle,
          displayName,
          bio,
          isPrivate,
          followStatus,
          isFollower,
          isLocked,
          canMessage,
          entryCount,
          followerCount,
          followingCount,
        ]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string }
        bio: { type: string }
        isPrivate: { type: boolean }
        followStatus: { $ref: '#/components/schemas/FollowStatus' }
        isFollower: { type: boolean, description: Whether this user follows the caller. }
        isLocked: { type: boolean, description: Whether entries and follow lists are hidden. }
        canMessage: { type: boolean }
        entryCount: { type: integer }
        followerCount: { type: integer }
        followingCount: { type: integer }

    LikeState:
      type: object
      additionalProperties: false
      required: [isLiked, likeCount]
      properties:
        isLiked: { type: boolean }
        likeCount: { type: integer }

    CreateCommentRequest:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/CommentText' }

    Comment:
      type: object
      additionalProperties: false
      required: [id, entryId, authorId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    CommentPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string }

    # Notifications
    NotificationType:
      type: string
      enum: [follow, request, like, comment, message, community, news]

    NotificationAction:
      description: |
        What happened. `targetId` names a user for the three follow actions, an entry for `liked`
        and `commented`, a chat for the two message actions, an announcement for `announced`, and
        otherwise a community.
      type: string
      enum:
        - followed
        - follow_requested
        - follow_approved
        - liked
        - commented
        - messaged
        - group_messaged
        - join_requested
        - join_approved
        - made_leader
        - made_coleader
        - made_member
        - announced

    Notification:
      type: object
      additionalProperties: false
      required: [id, type, action, targetId, summary, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        action: { $ref: '#/components/schemas/NotificationAction' }
        actorId: { type: string, format: uuid }
        actor: { $ref: '#/components/schemas/UserSummary' }
        targetId: { type: string, format: uuid }
        summary:
          description: The sentence that follows the actor's name, such as "liked your entry".
          type: string
        commentText: { type: string }
        readAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    NotificationPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }

    MarkNotificationsReadRequest:
      type: object
      additionalProperties: false
      properties:
        ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }

    Badges:
      description: Each count stops at 100, which is displayed as 99+.
      type: object
      additionalProperties: false
      required:
        [
          unreadNotificationCount,
          followRequestCount,
          unreadConversationMessageCount,
          unreadCommunityMessageCount,
        ]
      properties:
        unreadNotificationCount: { type: integer }
        followRequestCount: { type: integer }
        unreadConversationMessageCount: { type: integer }
        unreadCommunityMessageCount: { type: integer }

    NotificationPrefs:
      type: object
      additionalProperties: false
      required: [follow, like, comment, message, community, news, updatedAt]
      properties:
        follow: { type: boolean }
        like: { type: boolean }
        comment: { type: boolean }
        message: { type: boolean }
        community: { type: boolean }
        news: { type: boolean }
        updatedAt: { type: string, format: date-time }

    UpdateNotificationPrefsRequest:
      type: object
      additionalProperties: false
      properties:
        follow: { type: boolean }
        like: { type: boolean }
        comment: { type: boolean }
        message: { type: boolean }
        community: { type: boolean }
        news: { type: boolean }

    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 512, pattern: '^[^\x00]*$' }

    PushMessage:
      description: Holds no entry, comment or message text.
      type: object
      additionalProperties: false
      required: [notificationId, action, targetId, title, body, createdAt]
      properties:
        notificationId: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/NotificationAction' }
        targetId: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }

    PushMessageList:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushMessage' } }

    Announcement:
      type: object
      additionalProperties: false
      required: [id, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        createdAt: { type: string, format: date-time }

    # Chat
    UnreadCount: { type: integer, description: 'Stops at 100, which is displayed as 99+.' }

    OpenConversationRequest:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: { type: string, format: uuid }

    Conversation:
      type: object
      additionalProperties: false
      required: [id, memberIds, chatId, peer, unreadCount, isMuted]
      properties:
        id: { type: string, format: uuid }
        memberIds: { type: array, items: { type: string, format: uuid } }
        chatId: { type: string, format: uuid }
        peer: { $ref: '#/components/schemas/UserSummary' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }
        isMuted: { type: boolean }

    ConversationPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string }

    Chat:
      description: A conversation's chat has `peer`; a group chat has `communityId`.
      type: object
      additionalProperties: false
      required: [id, unreadCount, lastReadSequenceNumber, isMuted]
      properties:
        id: { type: string, format: uuid }
        peer: { $ref: '#/components/schemas/UserSummary' }
        communityId: { type: string, format: uuid }
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }
        lastReadSequenceNumber: { type: integer, format: int64 }
        isMuted: { type: boolean }

    UpdateChatRequest:
      type: object
      additionalProperties: false
      required: [isMuted]
      properties:
        isMuted: { type: boolean }

    Message:
      description: Has either `text` or `media`.
      type: object
      additionalProperties: false
      required: [id, chatId, clientId, sequenceNumber, senderId, sender, isThanks, createdAt]
      properties:
        id: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        sequenceNumber: { type: integer, format: int64 }
        senderId: { type: string, format: uuid }
        sender: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        media: { $ref: '#/components/schemas/Media' }
        isThanks: { type: boolean, description: Whether the text is an item sent as thanks. }
        createdAt: { type: string, format: date-time }

    MessagePage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }

    # Communities
    JoinMode: { type: string, enum: [open, approval] }

    Role: { type: string, enum: [leader, coleader, member] }

    MembershipStatus: { type: string, enum: [pending, active] }

    Membership:
      type: object
      additionalProperties: false
      required: [role, status]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }

    Community:
      description: Only active members get `prompt`; only a leader or coleader counts join requests.
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          description,
          joinMode,
          memberCount,
          chatGroupId,
          unreadCount,
          joinRequestCount,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        coverUrl: { type: string }
        joinMode: { $ref: '#/components/schemas/JoinMode' }
        memberCount: { type: integer }
        chatGroupId: { type: string, format: uuid }
        membership: { $ref: '#/components/schemas/Membership' }
        prompt: { type: string }
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }
        joinRequestCount: { type: integer }
        createdAt: { type: string, format: date-time }

    CommunityPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Community' } }
        nextCursor: { type: string }

    CreateCommunityRequest:
      type: object
      additionalProperties: false
      required: [name, description, joinMode]
      properties:
        clientId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/CommunityName' }
        description: { $ref: '#/components/schemas/CommunityDescription' }
        joinMode: { $ref: '#/components/schemas/JoinMode' }
        coverMediaId: { type: string, format: uuid }

    UpdateCommunityRequest:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/CommunityName' }
        description: { $ref: '#/components/schemas/CommunityDescription' }
        joinMode: { $ref: '#/components/schemas/JoinMode' }
        coverMediaId: { type: string, format: uuid, nullable: true }

    CommunityPromptRequest:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/CommunityPrompt' }

    Member:
      type: object
      additionalProperties: false
      required: [userId, user, role, status]
      properties:
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }

    MemberPage:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string }

    UpdateMemberRequest:
      description: Has exactly one of `role` and `status`. The only accepted status is `active`.
      type: object
      additionalProperties: false
      properties:
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }

    # Moderation and legal
    ReportTargetType: { type: string, enum: [entry, comment, message, user, community] }

    ReportReason:
      type: string
      enum: [spam, harassment, hate, sexual_content, violence, self_harm, other]

    CreateReportRequest:
      type: object
      additionalProperties: false
      required: [clientId, targetType, targetId, reason]
      properties:
        clientId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { $ref: '#/components/schemas/ReportDetails' }

    LegalDocumentName: { type: string, enum: [terms, privacy] }

    LegalDocument:
      type: object
      additionalProperties: false
      required: [title, updatedOn, contactEmail, sections]
      properties:
        title: { type: string }
        updatedOn: { type: string, format: date }
        contactEmail: { type: string }
        sections: { type: array, items: { $ref: '#/components/schemas/LegalSection' } }

    LegalSection:
      type: object
      additionalProperties: false
      required: [heading, paragraphs]
      properties:
        heading: { type: string }
        paragraphs: { type: array, items: { type: string } }

    # Socket.IO
    ClientEvents:
      description: Payloads by event name. The acknowledgements are Chat, Message and ChatUnreadEvent in this order, or SocketError.
      type: object
      additionalProperties: false
      required: ['chat:join', 'chat:send', 'chat:read']
      properties:
        chat:join: { $ref: '#/components/schemas/ChatJoinRequest' }
        chat:send: { $ref: '#/components/schemas/ChatSendRequest' }
        chat:read: { $ref: '#/components/schemas/ChatReadRequest' }

    ServerEvents:
      description: Payloads by event name. Events reach every socket of a recipient, with or without `chat:join`.
      type: object
      additionalProperties: false
      required:
        [
          'chat:content-hidden',
          'chat:message',
          'chat:message-deleted',
          'chat:unread',
          'notification:new',
          'prefs:updated',
          'push:message',
        ]
      properties:
        chat:content-hidden: { $ref: '#/components/schemas/ChatContentHiddenEvent' }
        chat:message: { $ref: '#/components/schemas/Message' }
        chat:message-deleted: { $ref: '#/components/schemas/MessageDeletedEvent' }
        chat:unread: { $ref: '#/components/schemas/ChatUnreadEvent' }
        notification:new: { $ref: '#/components/schemas/Notification' }
        prefs:updated: { $ref: '#/components/schemas/NotificationPrefs' }
        push:message: { $ref: '#/components/schemas/PushMessage' }

    SocketError:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/Problem' }

    ChatJoinRequest:
      type: object
      additionalProperties: false
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }

    ChatSendRequest:
      description: Has exactly one of `text` and `mediaId`.
      type: object
      additionalProperties: false
      required: [chatId, clientId]
      properties:
        chatId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/MessageText' }
        mediaId: { type: string, format: uuid }
        isThanks: { type: boolean }

    ChatReadRequest:
      type: object
      additionalProperties: false
      required: [chatId, sequenceNumber]
      properties:
        chatId: { type: string, format: uuid }
        sequenceNumber: { type: integer, format: int64, minimum: 0 }

    ChatUnreadEvent:
      description: Sent to a reader's devices, and to the recipient of a conversation message. A group message sends none.
      type: object
      additionalProperties: false
      required: [chatId, unreadCount]
      properties:
        chatId: { type: string, format: uuid }
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }

    ChatContentHiddenEvent:
      description: A block, an ended membership, a suspension or a deletion has hidden some or all of the chat from the recipient, who should fetch it again.
      type: object
      additionalProperties: false
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }

    MessageDeletedEvent:
      type: object
      additionalProperties: false
      required: [chatId, messageId]
      properties:
        chatId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
