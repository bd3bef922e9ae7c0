package security_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
	"threefold/server/internal/mediafile/mediatest"
)

// An operation that takes an id must refuse a stranger, unless one of these lists has it.
var (
	operationsForEveryUser = []string{"blockUser", "getAnnouncement", "getCommunity", "joinCommunity"}
	// A stranger may see a private profile's header and ask to follow.
	operationsForUnblockedUsers = []string{"followUser", "getProfile"}
	// These look for the id among the caller's own rows. Finding none is a success, so a retry is too.
	operationsOnOwnRows = []string{
		"declineFollowRequest", "leaveCommunity", "markNotificationsRead", "removeFollower", "unblockUser", "unfollowUser",
	}
)

var idNamePattern = regexp.MustCompile(`^id$|^ids$|Ids?$`)

func listParameterNames(route *routers.Route) (names []string) {
	for _, parameter := range route.Operation.Parameters {
		names = append(names, parameter.Value.Name)
	}
	return names
}

func listJSONFieldNames(route *routers.Route) []string {
	if !contract.HasJSONBody(route) {
		return nil
	}
	return lo.Keys(route.Operation.RequestBody.Value.Content["application/json"].Schema.Value.Properties)
}

func takesRestrictedID(route *routers.Route) bool {
	names := lo.Without(slices.Concat(listParameterNames(route), listJSONFieldNames(route)), "clientId")
	return slices.ContainsFunc(names, idNamePattern.MatchString) && !slices.Contains(operationsForEveryUser, route.Operation.OperationID)
}

func createWrongUser(operationID string, sample *apitest.Sample) *apitest.Client {
	if operationID == "createProfile" {
		return sample.Owner.Server.SignIn("stranger@example.com")
	}
	stranger := sample.Owner.Server.CreateUser("stranger")
	if slices.Contains(operationsForUnblockedUsers, operationID) {
		sample.Owner.Block(stranger)
	}
	return stranger
}

func TestEveryOperationThatTakesAnIDRefusesTheWrongUser(t *testing.T) {
	t.Parallel()
	runForRoutes(t, takesRestrictedID, func(t *testing.T, route *routers.Route) {
		server := apitest.NewServer(t)
		sample := server.CreateSample()
		wrongUser := createWrongUser(route.Operation.OperationID, sample)
		validRequest := buildValidRequest(t, route, sample)
		rowsBefore := server.DumpTables()

		response := sendRequest(wrongUser, route, validRequest)

		if slices.Contains(operationsOnOwnRows, route.Operation.OperationID) {
			response.RequireStatus(http.StatusNoContent)
		} else {
			require.Contains(t, []int{http.StatusForbidden, http.StatusNotFound, http.StatusUnprocessableEntity}, response.Status)
		}
		require.Equal(t, rowsBefore, server.DumpTables())
		require.Less(t, sendRequest(findAuthorizedCaller(route, sample), route, validRequest).Status, 300, "status for the right user")
	})
}

// The enumeration above covers neither multipart fields nor a second id in one body.

func TestAnotherUsersPhotoCannotBecomeAPoster(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.CreateUser("stranger").NewUpload(api.MediaKindVideo, mediatest.CreateVideo(t, 2000, 0))
	upload.Fields["posterMediaId"] = server.CreateUser("owner").UploadPhoto().ID.String()

	upload.SendChunk(0, len(upload.Content)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable)
}

func TestAStrangerCannotPostToACommunity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	community := server.CreateUser("owner").CreateCommunity("Choir", api.JoinModeOpen)

	response := server.CreateUser("stranger").Put("/me/entries/"+apitest.Today, apitest.BuildCommunityEntryRequest(community))

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeNotAMember)
}
