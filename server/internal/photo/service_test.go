package photo_test

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/photo"
	"evenkeep/server/internal/storage"
)

func uploadPhoto(t *testing.T, user *apitest.Client) photo.Reference {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	updated := apitest.Decode[api.User](user.Put("/account/photo", content.Bytes()), http.StatusOK)
	require.NotNil(t, updated.PhotoVersion)
	return photo.Reference{UserID: user.UserID, Version: *updated.PhotoVersion}
}

func getPhoto(viewer, owner *apitest.Client) *apitest.Response {
	return viewer.Get("/members/" + owner.UserID.String() + "/photo")
}

func TestPartnerGetsThePhotoAsJPEG(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	uploadPhoto(t, mia)

	response := getPhoto(ken, mia)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestUserWithoutHouseholdGetsTheirOwnPhoto(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")
	uploadPhoto(t, mia)

	getPhoto(mia, mia).RequireStatus(http.StatusOK)
}

func TestAnotherHouseholdCannotGetThePhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia := server.CreateLoneMember()
	uploadPhoto(t, mia)

	getPhoto(server.CreateLoneMember(), mia).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLeavingEndsPhotoAccessInBothDirections(t *testing.T) {
	t.Parallel()
	mia, ken := apitest.NewServer(t).CreatePairedHousehold()
	uploadPhoto(t, mia)
	uploadPhoto(t, ken)

	ken.LeaveHousehold()

	getPhoto(ken, mia).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	getPhoto(mia, ken).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedPhotoIsNotFound(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()
	uploadPhoto(t, mia)

	mia.Delete("/account/photo", nil).RequireStatus(http.StatusOK)

	getPhoto(mia, mia).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadPublishesAHouseholdChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mia, _ := server.CreatePairedHousehold()
	server.Events.Take()

	uploadPhoto(t, mia)

	changes := server.Events.Take().Changes
	require.Len(t, changes, 1)
	assert.Equal(t, api.EventTypeHouseholdChanged, changes[0].Type)
}

func TestInvalidUploadKeepsThePreviousPhoto(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")
	previous := uploadPhoto(t, mia)

	mia.Put("/account/photo", []byte("not an image")).RequireError(http.StatusBadRequest, api.ErrorCodePhotoInvalid)

	assert.Equal(t, &previous.Version, mia.GetAccount().User.PhotoVersion)
}

func TestUploadAboveFiveMegabytesIsRefused(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	response := mia.Put("/account/photo", make([]byte, 5<<20+1))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUnusedPhotoIsRemovedFromTheStore(t *testing.T) {
	t.Parallel()
	store := standin.DirectoryStore{Directory: t.TempDir()}
	server := apitest.NewServer(t,
		func(d *app.Dependencies) { d.Storage = store },
		apitest.WithBackground(apitest.StartTransports(t)),
	)
	for name, discardPhoto := range map[string]func(*apitest.Client){
		"replace photo":  func(user *apitest.Client) { uploadPhoto(t, user) },
		"delete photo":   func(user *apitest.Client) { user.Delete("/account/photo", nil) },
		"delete account": (*apitest.Client).DeleteAccount,
	} {
		t.Run(name, func(t *testing.T) {
			mia := server.SignUp("Mia")
			reference := uploadPhoto(t, mia)
			_, err := store.Get(t.Context(), reference.Key())
			require.NoError(t, err)

			discardPhoto(mia)

			apitest.WaitUntil(t, func() bool {
				_, err := store.Get(t.Context(), reference.Key())
				return errors.Is(err, storage.ErrNotFound)
			})
		})
	}
}
