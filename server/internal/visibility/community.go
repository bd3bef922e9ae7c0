package visibility

import "fmt"

// IsActiveMember holds for an active member of the community.
func IsActiveMember(userID, communityID string) string {
	return hasMembership(userID, communityID, "membership.status = 'active'")
}

// CanModerate holds for the community's leader and coleaders.
func CanModerate(userID, communityID string) string {
	return hasMembership(userID, communityID, "membership.role IN ('leader', 'coleader')")
}

// CanSeeCommunity always holds: every user may see a community's name, cover, description and member count.
func CanSeeCommunity(_, _ string) string {
	return "true"
}

// CanSeeCommunityContent holds when the viewer may read the community's feed and pinned prompt.
func CanSeeCommunityContent(viewerID, community string) string {
	return IsActiveMember(viewerID, community+".id")
}

// CanSeeMembership holds when a membership counts for the viewer. The leader and coleaders also see
// requests, and the users with whom they have a block.
func CanSeeMembership(viewerID, member string) string {
	memberID := member + ".user_id"
	return fmt.Sprintf("(%s AND (%s.status = 'active' AND %s OR %s))",
		isActiveID(memberID), member, HasNoBlock(viewerID, memberID), CanModerate(viewerID, member+".community_id"))
}

func hasMembership(userID, communityID, condition string) string {
	return fmt.Sprintf(`EXISTS (SELECT FROM memberships membership
		WHERE membership.user_id = %s AND membership.community_id = %s AND %s)`, userID, communityID, condition)
}
