package admission

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListApplicants(ctx context.Context, request api.ListApplicantsRequestObject) (api.ListApplicantsResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.OldestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListApplicants(ctx, db.ListApplicantsParams{AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit})
	if err != nil {
		return nil, err
	}
	applicants, nextCursor := pagination.BuildPage(page, rows, func(row db.Applicant) (api.Applicant, pagination.TimeKey) {
		return buildApplicant(row), pagination.TimeKey{Time: *row.AppliedAt, ID: row.ID}
	})
	counts, err := h.Store.CountApplicants(ctx)
	return api.ListApplicants200JSONResponse{
		Items: applicants, NextCursor: nextCursor, TotalCount: counts.TotalCount, VerifiedCount: counts.VerifiedCount,
	}, err
}

func buildApplicant(row db.Applicant) api.Applicant {
	return api.Applicant{
		ID:                  row.ID,
		Name:                row.Name,
		Email:               *row.Email,
		Organization:        row.Organization,
		Reason:              row.ApplicationReason,
		AppliedAt:           *row.AppliedAt,
		Verified:            row.IsVerified,
		PreviouslySuspended: row.IsFlagged,
		RosterName:          lo.EmptyableToPtr(row.RosterName),
		RosterCohort:        lo.EmptyableToPtr(row.RosterCohort),
	}
}
