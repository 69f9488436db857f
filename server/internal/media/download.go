package media

import (
	"context"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

// cacheControl keeps photos out of shared caches and makes a client revalidate its own copy, so a
// change of visibility takes effect on the next request.
const cacheControl = "private, no-cache"

func (h *Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	key, err := h.Store.GetVisibleMediaKey(ctx, db.GetVisibleMediaKeyParams{Key: request.Key, ViewerID: access.GetViewer(ctx).ID})
	if err != nil {
		return nil, err
	}
	size := lo.FromPtrOr(request.Params.Size, api.MediaSizeLarge)

	// A variant's bytes never change, so revalidation does not read the blob store.
	entityTag := fmt.Sprintf(`"%s-%s"`, key, size)
	if strings.Contains(lo.FromPtr(request.Params.IfNoneMatch), entityTag) {
		return api.GetMedia304Response{Headers: api.GetMedia304ResponseHeaders{CacheControl: cacheControl, ETag: entityTag}}, nil
	}

	reader, err := h.Blobs.OpenPhoto(ctx, key, size)
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       api.GetMedia200ResponseHeaders{CacheControl: cacheControl, ETag: entityTag},
	}, nil
}
