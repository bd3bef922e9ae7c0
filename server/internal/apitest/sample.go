package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/mediafile/mediatest"
)

// Marker is in every text of a Sample that must be encrypted at rest.
const Marker = "zebrafinch"

// Sample is a private account that has used every feature, so that every table has a row.
type Sample struct {
	Owner *Client
	// Friend follows Owner and is a member of Community. Applicant has asked for both.
	Friend, Applicant *Client

	// Entry is for followers and holds Photo.
	Entry, CommunityEntry api.Entry
	Photo                 api.Media
	Community             api.Community
	// Comment is Owner's, on FriendEntry.
	Comment     api.Comment
	FriendEntry api.Entry
	// Message is from Owner to Friend.
	Message      api.Message
	Announcement api.Announcement
	// NotificationIDs are Owner's.
	NotificationIDs []uuid.UUID
}

// CreateSample returns once the sample's jobs have run.
func (s *Server) CreateSample() *Sample {
	sample := &Sample{Owner: s.createSampleOwner(), Friend: s.CreateUser("friend"), Applicant: s.CreateUser("applicant")}
	sample.addJournal()
	sample.addSocialActivity()
	sample.addCommunity()
	sample.addMessages()
	sample.Friend.Report(api.ReportTargetTypeEntry, sample.Entry.ID, Marker).RequireStatus(http.StatusNoContent)
	sample.Owner.Report(api.ReportTargetTypeUser, sample.Applicant.ID, Marker).RequireStatus(http.StatusNoContent)

	var err error
	sample.Announcement, err = s.Services.Notifications.SendAnnouncement(s.t.Context(), "News", "A new version is out.")
	require.NoError(s.t, err)
	s.WaitForJobs()
	sample.NotificationIDs = sample.Owner.ListIDs("/notifications")
	return sample
}

// Report reports a target as spam.
func (c *Client) Report(targetType api.ReportTargetType, targetID uuid.UUID, details string) *Response {
	return c.Post("/reports", api.CreateReportRequest{
		ClientID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam, Details: &details,
	})
}

func (s *Server) createSampleOwner() *Client {
	owner := s.SignIn(Marker + "@example.com")
	owner.Post("/auth/code", api.CodeRequest{Email: owner.Email}).RequireStatus(http.StatusNoContent)
	owner.Post("/me/profile", api.CreateProfileRequest{
		Handle: "owner", DisplayName: "Owner", IsPrivate: true, TermsAccepted: true, AvatarMediaID: new(owner.UploadPhoto().ID),
	}).RequireStatus(http.StatusOK)
	owner.RegisterPushToken()
	owner.DisablePreference("like")
	return owner
}

func (s *Sample) addJournal() {
	s.Photo = s.Owner.UploadPhoto()
	request := BuildEntryRequest(api.VisibilityFollowers, Marker)
	request.MediaIds = &[]uuid.UUID{s.Photo.ID}
	s.Entry = s.Owner.SaveEntry(Today, request)

	s.Owner.CreateEntry(FormatDaysAgo(2), api.VisibilityPrivate, Marker)
	s.Owner.Delete("/me/entries/" + FormatDaysAgo(2)).RequireStatus(http.StatusNoContent)
	s.Owner.Get("/me/entries?query=" + Marker).RequireStatus(http.StatusOK)
	s.Owner.Post("/ai/suggest", api.SuggestionRequest{Note: Marker}).RequireStatus(http.StatusOK)

	unfinishedPhoto := append(mediatest.CreatePhoto(s.Owner.Server.t, 64, 48), Marker+"."...)
	s.Owner.NewUpload(api.MediaKindPhoto, unfinishedPhoto).SendChunk(0, len(unfinishedPhoto)-1).RequireStatus(http.StatusOK)
}

func (s *Sample) addSocialActivity() {
	s.Friend.RegisterPushToken()
	s.Friend.FollowApproved(s.Owner)
	s.Friend.Block(s.Applicant)
	s.Applicant.Follow(s.Owner)
	s.Owner.Follow(s.Friend)
	s.FriendEntry = s.Friend.CreateEntry(Today, api.VisibilityPublic, "Rain")
	s.Owner.Like(s.FriendEntry)
	s.Comment = s.Owner.Comment(s.FriendEntry, Marker)
	s.Owner.Delete("/comments/" + s.Owner.Comment(s.FriendEntry, Marker).ID.String()).RequireStatus(http.StatusNoContent)
}

func (s *Sample) addCommunity() {
	s.Community = s.Owner.CreateCommunity("Choir", api.JoinModeApproval)
	for _, member := range []*Client{s.Friend, s.Applicant} {
		member.Join(s.Community)
		s.Owner.ApproveMember(s.Community, member)
	}
	s.Owner.RemoveMember(s.Community, s.Applicant)
	s.Applicant.Join(s.Community)

	request := BuildCommunityEntryRequest(s.Community)
	request.Items = []string{Marker}
	s.CommunityEntry = s.Owner.SaveEntry(FormatDaysAgo(1), request)
}

func (s *Sample) addMessages() {
	socket := s.Owner.OpenSocket()
	s.Message = socket.SendText(s.Owner.OpenConversation(s.Friend), Marker)
	socket.SendText(s.Community.ChatGroupID, Marker)
	socket.SendMessage(api.ChatSendRequest{ChatID: s.Message.ChatID, ClientID: uuid.New(), MediaID: new(s.Owner.UploadPhoto().ID)})
}
