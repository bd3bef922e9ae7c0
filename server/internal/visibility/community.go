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

func hasMembership(userID, communityID, condition string) string {
	return fmt.Sprintf(`EXISTS (SELECT FROM memberships membership
		WHERE membership.user_id = %s AND membership.community_id = %s AND %s)`, userID, communityID, condition)
}
