package server

import (
	"context"

	"porchlight/internal/account"
	"porchlight/internal/admission"
	"porchlight/internal/auth"
	"porchlight/internal/chat"
	"porchlight/internal/explore"
	"porchlight/internal/jobs"
	"porchlight/internal/listing"
	"porchlight/internal/media"
	"porchlight/internal/member"
	"porchlight/internal/moderation"
	"porchlight/internal/notification"
	"porchlight/internal/place"
	"porchlight/internal/post"
	"porchlight/internal/review"
	"porchlight/internal/stay"
	"porchlight/internal/travel"
)

// The aliases give the embedded fields distinct names.
type (
	accountHandler      = account.Handler
	admissionHandler    = admission.Handler
	authHandler         = auth.Handler
	chatHandler         = chat.Handler
	exploreHandler      = explore.Handler
	listingHandler      = listing.Handler
	mediaHandler        = media.Handler
	memberHandler       = member.Handler
	moderationHandler   = moderation.Handler
	notificationHandler = notification.Handler
	placeHandler        = place.Handler
	postHandler         = post.Handler
	reviewHandler       = review.Handler
	stayHandler         = stay.Handler
	travelHandler       = travel.Handler
)

// features implements api.StrictServerInterface with the methods of each feature's handler.
type features struct {
	*accountHandler
	*admissionHandler
	*authHandler
	*chatHandler
	*exploreHandler
	*healthHandler
	*listingHandler
	*mediaHandler
	*memberHandler
	*moderationHandler
	*notificationHandler
	*placeHandler
	*postHandler
	*reviewHandler
	*stayHandler
	*travelHandler
}

func newFeatures(options Options) (*features, error) {
	database := options.Store
	secret := auth.Secret(options.Config.AuthSecret)
	blobs, err := media.OpenBlobStore(context.Background(), options.Config.BlobStoreURL)
	if err != nil {
		return nil, err
	}
	relyingParty, err := auth.NewRelyingParty(options.Config.PublicURL, options.Config.PhoneApp)
	if err != nil {
		return nil, err
	}
	return &features{
		accountHandler:      &account.Handler{Store: database, Blobs: blobs, Secret: secret, Logger: options.Logger},
		admissionHandler:    &admission.Handler{Store: database, Mailer: options.Mailer, Secret: secret},
		authHandler:         &auth.Handler{Store: database, Mailer: options.Mailer, Secret: secret, RelyingParty: relyingParty},
		chatHandler:         &chat.Handler{Store: database, ListRequests: stay.ListSummariesBetween},
		exploreHandler:      &explore.Handler{Store: database},
		healthHandler:       &healthHandler{store: database},
		listingHandler:      newListingHandler(database),
		mediaHandler:        &media.Handler{Store: database, Blobs: blobs},
		memberHandler:       &member.Handler{Store: database},
		moderationHandler:   &moderation.Handler{Store: database},
		notificationHandler: newNotificationHandler(options),
		placeHandler:        &place.Handler{},
		postHandler:         &post.Handler{Store: database},
		reviewHandler:       &review.Handler{Store: database},
		stayHandler:         &stay.Handler{Store: database, FindOwnReview: review.FindOwnReview},
		travelHandler:       &travel.Handler{Store: database},
	}, nil
}

func newNotificationHandler(options Options) *notification.Handler {
	return &notification.Handler{
		Store:                   options.Store,
		Mailer:                  options.Mailer,
		Push:                    options.Push,
		CountUnansweredRequests: stay.CountUnansweredRequests,
	}
}

func (f *features) collectJobs() *jobs.Registry {
	registry := jobs.NewRegistry()
	f.admissionHandler.RegisterJobs(registry)
	f.authHandler.RegisterJobs(registry)
	f.mediaHandler.RegisterJobs(registry)
	f.moderationHandler.RegisterJobs(registry)
	f.notificationHandler.RegisterJobs(registry)
	f.postHandler.RegisterJobs(registry)
	f.stayHandler.RegisterJobs(registry)
	return registry
}
