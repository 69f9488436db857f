package admission

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
	"porchlight/internal/store"
)

func (h *Handler) ListRosterEntries(ctx context.Context, request api.ListRosterEntriesRequestObject) (api.ListRosterEntriesResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	queryText := strings.TrimSpace(lo.FromPtr(request.Params.Q))
	rows, err := store.QueryWithCustomPlan(ctx, h.Store, (*db.Queries).SearchRosterEntries, db.SearchRosterEntriesParams{
		QueryText:  queryText,
		AfterEmail: page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	var response api.ListRosterEntries200JSONResponse
	response.Items, response.NextCursor = pagination.BuildPage(page, rows, func(row db.RosterEntry) (api.RosterEntry, string) {
		return buildRosterEntry(row), row.Email
	})
	if queryText != "" || page.After != "" {
		return response, nil
	}
	totals, err := h.Store.GetRosterTotals(ctx)
	response.Totals = &api.RosterTotals{EntryCount: totals.EntryCount, ClaimedCount: totals.ClaimedCount}
	return response, err
}

func (h *Handler) RemoveRosterEntry(ctx context.Context, request api.RemoveRosterEntryRequestObject) (api.RemoveRosterEntryResponseObject, error) {
	return api.RemoveRosterEntry204Response{}, h.transactAdminAction(ctx, func(tx *store.Tx) error {
		entry, err := tx.DeleteRosterEntry(ctx, request.EntryID)
		if err != nil {
			return err
		}
		// For an unclaimed entry this is the zero ID, which matches no member.
		claimantID := lo.FromPtr(entry.ClaimedBy)
		if _, err := access.LockAdmin(ctx, tx, claimantID); err != nil {
			return err
		}
		if err := tx.ClearMemberCohort(ctx, db.ClearMemberCohortParams{ID: claimantID, Cohort: entry.Cohort}); err != nil {
			return err
		}
		return tx.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
			AdminID: new(access.GetViewer(ctx).ID), Action: db.AuditActionRemoveRosterEntry, TargetID: &entry.ID, Now: tx.Now,
		})
	})
}

func buildRosterEntry(row db.RosterEntry) api.RosterEntry {
	return api.RosterEntry{
		ID:           row.ID,
		Email:        row.Email,
		Name:         row.Name,
		Organization: row.Organization,
		Cohort:       row.Cohort,
		Claimed:      row.ClaimedBy != nil,
	}
}
