package community_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

// fixture is a community with one user in each role. The member joined before the coleader.
type fixture struct {
	server                   *apitest.Server
	community                api.Community
	path                     string
	leader, coleader, member *apitest.Client
}

func newFixture(t *testing.T, joinMode api.JoinMode) fixture {
	f := fixture{server: apitest.NewServer(t)}
	f.leader = f.server.CreateUser("leader")
	f.community = f.leader.CreateCommunity("Choir", joinMode)
	f.path = apitest.FormatCommunityPath(f.community)
	f.member = f.addMember("member", api.RoleMember)
	f.coleader = f.addMember("coleader", api.RoleColeader)
	return f
}

// addApplicant returns a new user who has sent a join.
func (f fixture) addApplicant(handle string) *apitest.Client {
	user := f.server.CreateUser(handle)
	user.Join(f.community)
	return user
}

func (f fixture) addMember(handle string, role api.Role) *apitest.Client {
	user := f.addApplicant(handle)
	f.leader.ApproveMember(f.community, user)
	f.leader.SetRole(f.community, user, role)
	return user
}

func (f fixture) sendRoleChange(actor, member *apitest.Client, role api.Role) *apitest.Response {
	return actor.Patch(apitest.FormatMemberPath(f.community, member), api.UpdateMemberRequest{Role: &role})
}

func (f fixture) getRole(user *apitest.Client) api.Role {
	return lo.FromPtr(user.GetCommunity(f.community).Membership).Role
}

func (f fixture) listMemberHandles(viewer *apitest.Client, query string) []string {
	members := apitest.ListAll[api.Member](viewer, f.path+"/members?limit=2&"+query)
	return lo.Map(members, func(member api.Member, _ int) string { return member.User.Handle })
}

func (f fixture) getChatStatus(user *apitest.Client) int {
	return user.Get("/chats/" + f.community.ChatGroupID.String()).Status
}

func listNotificationActions(user *apitest.Client) []api.NotificationAction {
	return lo.Map(user.ListNotifications(), func(received api.Notification, _ int) api.NotificationAction { return received.Action })
}

// requireMadePrivate checks that the author still has a posted entry, as a later, private revision.
func requireMadePrivate(t *testing.T, author *apitest.Client, posted api.Entry) {
	t.Helper()
	current := author.GetEntry(posted.ID)
	require.Greater(t, current.Revision, posted.Revision)
	expected := posted
	expected.Visibility, expected.CommunityID, expected.CommunityName = api.VisibilityPrivate, nil, nil
	expected.Revision = current.Revision
	require.Equal(t, expected, current)
}
