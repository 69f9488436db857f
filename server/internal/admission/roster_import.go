package admission

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/admission/rosterfile"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// maxReportedRows bounds each list of a report. Its counts cover the whole file.
const maxReportedRows = 50

func (h *Handler) PreviewRosterImport(ctx context.Context, request api.PreviewRosterImportRequestObject) (api.PreviewRosterImportResponseObject, error) {
	file, err := rosterfile.Parse(request.Body)
	if err != nil {
		return nil, err
	}
	err = skipListedRows(ctx, h.Store.Queries, file)
	return api.PreviewRosterImport200JSONResponse(buildImportReport(file)), err
}

func (h *Handler) ImportRoster(ctx context.Context, request api.ImportRosterRequestObject) (api.ImportRosterResponseObject, error) {
	file, err := rosterfile.Parse(request.Body)
	if err != nil {
		return nil, err
	}
	err = h.transactAdminAction(ctx, func(tx *store.Tx) error {
		if err := skipListedRows(ctx, tx.Queries, file); err != nil || len(file.Rows) == 0 {
			return err
		}
		return addRosterEntries(ctx, tx, file.Rows)
	})
	return api.ImportRoster200JSONResponse(buildImportReport(file)), err
}

// skipListedRows moves the rows whose address is already on the roster to file.SkippedRows.
func skipListedRows(ctx context.Context, queries *db.Queries, file *rosterfile.File) error {
	emails, err := queries.FindRosterEmails(ctx, lo.Map(file.Rows, func(row api.RosterRow, _ int) string { return row.Email }))
	if err != nil {
		return err
	}
	listedEmails := lo.Keyify(emails)
	listedRows, newRows := lo.FilterReject(file.Rows, func(row api.RosterRow, _ int) bool { return lo.HasKey(listedEmails, row.Email) })
	file.Rows, file.SkippedRows[api.RosterSkipReasonAlreadyListed] = newRows, listedRows
	return nil
}

func addRosterEntries(ctx context.Context, tx *store.Tx, rows []api.RosterRow) error {
	var columns db.CreateRosterEntriesParams
	for _, row := range rows {
		columns.Emails = append(columns.Emails, row.Email)
		columns.Names = append(columns.Names, row.Name)
		columns.Organizations = append(columns.Organizations, row.Organization)
		columns.Cohorts = append(columns.Cohorts, row.Cohort)
	}
	if err := tx.CreateRosterEntries(ctx, columns); err != nil {
		return err
	}
	claimantIDs, err := tx.ListRosterClaimantIDs(ctx)
	if err != nil {
		return err
	}
	if _, err := access.LockAdmin(ctx, tx, claimantIDs...); err != nil {
		return err
	}
	if err := tx.ClaimRosterEntries(ctx, claimantIDs); err != nil {
		return err
	}
	return tx.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		AdminID: new(access.GetViewer(ctx).ID), Action: db.AuditActionImportRoster, Now: tx.Now,
	})
}

// skipReasonOrder puts the rows that an admin must correct before those that need no action.
var skipReasonOrder = []api.RosterSkipReason{
	api.RosterSkipReasonInvalidEmail,
	api.RosterSkipReasonMissingEmail,
	api.RosterSkipReasonExtraValues,
	api.RosterSkipReasonValueTooLong,
	api.RosterSkipReasonRepeatedEmail,
	api.RosterSkipReasonAlreadyListed,
}

func buildImportReport(file *rosterfile.File) api.RosterImportReport {
	skipped := lo.FilterMap(skipReasonOrder, func(reason api.RosterSkipReason, _ int) (api.SkippedRosterRows, bool) {
		rows := file.SkippedRows[reason]
		return api.SkippedRosterRows{Reason: reason, Rows: summarizeRows(rows)}, len(rows) > 0
	})
	return api.RosterImportReport{Added: summarizeRows(file.Rows), Skipped: skipped, IgnoredColumns: file.IgnoredColumns}
}

func summarizeRows(rows []api.RosterRow) api.RosterRows {
	return api.RosterRows{Count: len(rows), FirstRows: lo.Slice(rows, 0, maxReportedRows)}
}
