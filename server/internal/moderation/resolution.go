package moderation

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/chat"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/post"
	"porchlight/internal/review"
	"porchlight/internal/store"
)

var errAlreadyResolved = apperror.NewConflict(api.ErrorCodeReportAlreadyResolved, "report is already resolved")

func (h *Handler) DismissReport(ctx context.Context, request api.DismissReportRequestObject) (api.DismissReportResponseObject, error) {
	return api.DismissReport204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		report, _, err := lockOpenReport(ctx, tx, request.ReportID)
		if err != nil {
			return err
		}
		// A later report stays open, because the admin has not read it.
		err = tx.ResolveReports(ctx, db.ResolveReportsParams{
			TargetID: report.TargetID, MaxSequence: report.Sequence, State: db.ReportStateDismissed, Now: tx.Now,
		})
		if err != nil {
			return err
		}
		return recordResolution(ctx, tx, report, db.AuditActionDismissReport)
	})
}

func (h *Handler) GetRemovalPreview(ctx context.Context, request api.GetRemovalPreviewRequestObject) (api.GetRemovalPreviewResponseObject, error) {
	report, err := getOpenReport(ctx, h.Store.Queries, request.ReportID)
	if err != nil {
		return nil, err
	}
	var preview api.CancellationPreview
	switch report.TargetType {
	case db.ReportTargetTypeMember:
		preview, err = previewCancellations(ctx, h.Store.Queries, selectMemberStays(report.TargetID), h.Store.Now())
	case db.ReportTargetTypeListing:
		preview, err = previewCancellations(ctx, h.Store.Queries, selectListingStays(report), h.Store.Now())
	default:
		preview.StaysInProgress = []api.StayInProgress{}
	}
	return api.GetRemovalPreview200JSONResponse(preview), err
}

func (h *Handler) RemoveReportTarget(ctx context.Context, request api.RemoveReportTargetRequestObject) (api.RemoveReportTargetResponseObject, error) {
	return api.RemoveReportTarget204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		report, reportedMember, err := lockOpenReport(ctx, tx, request.ReportID)
		if err != nil {
			return err
		}
		if err := removeTarget(ctx, tx, report, reportedMember, *request.Body); err != nil {
			return err
		}
		err = tx.ResolveReports(ctx, db.ResolveReportsParams{
			TargetID: report.TargetID, MaxSequence: math.MaxInt64, State: db.ReportStateRemoved, Now: tx.Now,
		})
		if err != nil {
			return err
		}
		action := lo.Ternary(report.TargetType == db.ReportTargetTypeMember, db.AuditActionSuspendMember, db.AuditActionRemoveContent)
		return recordResolution(ctx, tx, report, action)
	})
}

func removeTarget(ctx context.Context, tx *store.Tx, report db.Report, reportedMember db.Member, input api.RemovalInput) error {
	switch report.TargetType {
	case db.ReportTargetTypeMember:
		if input.Reason == nil {
			return apperror.NewInvalidField("reason", "is required if the target is a member")
		}
		return suspendMember(ctx, tx, reportedMember, api.SuspensionInput{Reason: *input.Reason, CancelsStaysInProgress: input.CancelsStaysInProgress})
	case db.ReportTargetTypeListing:
		if err := cancelStays(ctx, tx, selectListingStays(report), lo.FromPtr(input.CancelsStaysInProgress)); err != nil {
			return err
		}
		return listing.RemoveListing(ctx, tx, report.TargetID)
	case db.ReportTargetTypePost:
		return post.RemovePost(ctx, tx, report.TargetID)
	case db.ReportTargetTypeReply:
		return post.RemoveReply(ctx, tx, report.TargetID)
	case db.ReportTargetTypeMessage:
		return chat.RemoveMessage(ctx, tx, report.TargetID)
	case db.ReportTargetTypeReview:
		return review.RemoveReview(ctx, tx, report.TargetID)
	default:
		return fmt.Errorf("unknown report target type %q", report.TargetType)
	}
}

// lockOpenReport begins an admin action on a report, and returns it with the reported member.
func lockOpenReport(ctx context.Context, tx *store.Tx, reportID uuid.UUID) (db.Report, db.Member, error) {
	if err := tx.LockAdminActions(ctx); err != nil {
		return db.Report{}, db.Member{}, err
	}
	report, err := getOpenReport(ctx, tx.Queries, reportID)
	if err != nil {
		return db.Report{}, db.Member{}, err
	}
	reportedMember, err := beginAdminAction(ctx, tx, report.ReportedMemberID)
	return report, reportedMember, err
}

func getOpenReport(ctx context.Context, queries *db.Queries, reportID uuid.UUID) (db.Report, error) {
	report, err := queries.GetReport(ctx, db.GetReportParams{ID: reportID, AdminID: access.GetViewer(ctx).ID})
	if err == nil && report.State != db.ReportStateOpen {
		return db.Report{}, errAlreadyResolved
	}
	return report, err
}

func recordResolution(ctx context.Context, tx *store.Tx, report db.Report, action db.AuditAction) error {
	err := tx.CreateReportAuditEntry(ctx, db.CreateReportAuditEntryParams{
		AdminID: access.GetViewer(ctx).ID, Action: action, ReportID: report.ID, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	return publishQueueChange(ctx, tx, report.ReportedMemberID)
}
