package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

const maxReportsPerGroup = 50

func (h *Handler) ListReportGroups(ctx context.Context, request api.ListReportGroupsRequestObject) (api.ListReportGroupsResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, uuid.Nil)
	if err != nil {
		return nil, err
	}
	targets, err := h.Store.ListOpenReportTargets(ctx, db.ListOpenReportTargetsParams{AdminID: viewerID, AfterID: page.After, RowLimit: page.RowLimit})
	if err != nil {
		return nil, err
	}
	reports, err := h.Store.ListOpenReports(ctx, db.ListOpenReportsParams{
		TargetIds:         lo.Map(targets, func(target db.ListOpenReportTargetsRow, _ int) uuid.UUID { return target.TargetID }),
		RowLimitPerTarget: maxReportsPerGroup,
	})
	if err != nil {
		return nil, err
	}
	reportsByTarget := lo.GroupBy(reports, func(row db.ListOpenReportsRow) uuid.UUID { return row.Report.TargetID })

	groups, nextCursor := pagination.BuildPage(page, targets, func(target db.ListOpenReportTargetsRow) (api.ReportGroup, uuid.UUID) {
		return buildReportGroup(viewerID, target, reportsByTarget[target.TargetID]), target.ID
	})
	// Another admin may have resolved a target between the two queries.
	groups = lo.Filter(groups, func(group api.ReportGroup, _ int) bool { return len(group.Reports) > 0 })
	totalCount, err := h.Store.CountOpenReportTargets(ctx, viewerID)
	return api.ListReportGroups200JSONResponse{Items: groups, NextCursor: nextCursor, TotalCount: totalCount}, err
}

func buildReportGroup(viewerID uuid.UUID, target db.ListOpenReportTargetsRow, rows []db.ListOpenReportsRow) api.ReportGroup {
	reports := make([]api.Report, len(rows))
	for index, row := range rows {
		reports[index] = api.Report{
			ID:        row.Report.ID,
			Reporter:  access.BuildMemberSummary(viewerID, row.MemberSummary),
			Reason:    row.Report.Reason,
			Details:   row.Report.Details,
			CreatedAt: row.Report.CreatedAt,
		}
		if index == 0 || !hasSameSnapshot(row.Report, rows[index-1].Report) {
			reports[index].Snapshot = buildSnapshot(row)
		}
	}
	return api.ReportGroup{
		ID:         lo.LastOrEmpty(reports).ID,
		TargetType: api.ReportTargetType(target.TargetType),
		TargetID:   target.TargetID,
		Member:     access.BuildMemberSummary(viewerID, target.MemberSummary),
		Removable:  target.IsRemovable,
		Reports:    reports,
	}
}

func buildSnapshot(row db.ListOpenReportsRow) *api.ReportSnapshot {
	return &api.ReportSnapshot{
		Title:             row.Report.SnapshotTitle,
		Text:              row.Report.SnapshotText,
		PhotoKeys:         row.RemainingPhotoKeys,
		DeletedPhotoCount: len(row.Report.SnapshotPhotoKeys) - len(row.RemainingPhotoKeys),
	}
}

func hasSameSnapshot(first, second db.Report) bool {
	return first.SnapshotTitle == second.SnapshotTitle &&
		first.SnapshotText == second.SnapshotText &&
		slices.Equal(first.SnapshotPhotoKeys, second.SnapshotPhotoKeys)
}
