package apitest

import (
	"net/http"

	"threefold/server/api"
)

// FormatCommunityPath returns the path of a community.
func FormatCommunityPath(community api.Community) string {
	return "/communities/" + community.ID.String()
}

// FormatMemberPath returns the path of a user's membership in a community.
func FormatMemberPath(community api.Community, member *Client) string {
	return FormatCommunityPath(community) + "/members/" + member.ID.String()
}

// CreateCommunity creates a community that the user leads.
func (c *Client) CreateCommunity(name string, joinMode api.JoinMode) api.Community {
	c.Server.t.Helper()
	return Decode[api.Community](c.Post("/communities", api.CreateCommunityRequest{Name: name, JoinMode: joinMode}))
}

// GetCommunity returns the community as the user sees it now.
func (c *Client) GetCommunity(community api.Community) api.Community {
	c.Server.t.Helper()
	return Decode[api.Community](c.Get(FormatCommunityPath(community)))
}

// Join joins a community, or asks to.
func (c *Client) Join(community api.Community) api.Membership {
	c.Server.t.Helper()
	return Decode[api.Membership](c.Put(FormatCommunityPath(community)+"/membership", nil))
}

// Leave leaves a community.
func (c *Client) Leave(community api.Community) {
	c.Server.t.Helper()
	c.Delete(FormatCommunityPath(community) + "/membership").RequireStatus(http.StatusNoContent)
}

// ApproveMember approves a join request.
func (c *Client) ApproveMember(community api.Community, member *Client) api.Member {
	c.Server.t.Helper()
	return Decode[api.Member](c.Patch(FormatMemberPath(community, member), api.UpdateMemberRequest{Status: new(api.MembershipStatusActive)}))
}

// SetRole changes a member's role, as the leader.
func (c *Client) SetRole(community api.Community, member *Client, role api.Role) api.Member {
	c.Server.t.Helper()
	return Decode[api.Member](c.Patch(FormatMemberPath(community, member), api.UpdateMemberRequest{Role: &role}))
}

// RemoveMember removes a member or declines a join request.
func (c *Client) RemoveMember(community api.Community, member *Client) {
	c.Server.t.Helper()
	c.Delete(FormatMemberPath(community, member)).RequireStatus(http.StatusNoContent)
}

// BuildCommunityEntryRequest is BuildEntryRequest for a post to a community.
func BuildCommunityEntryRequest(community api.Community) api.SaveEntryRequest {
	request := BuildEntryRequest(api.VisibilityCommunity)
	request.CommunityID = &community.ID
	return request
}

// PostToCommunity saves the first entry of a date with community visibility.
func (c *Client) PostToCommunity(date string, community api.Community) api.Entry {
	c.Server.t.Helper()
	return c.SaveEntry(date, BuildCommunityEntryRequest(community))
}
