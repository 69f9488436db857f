package account

import (
	"archive/zip"
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

//go:embed export_readme.txt
var exportReadme string

// streamedExport is a response that writes its own body.
type streamedExport func(w http.ResponseWriter)

func (writeResponse streamedExport) VisitExportAccountResponse(w http.ResponseWriter) error {
	writeResponse(w)
	return nil
}

// ExportAccount finishes its queries before it responds, so a slow download holds no database connection.
func (h *Handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	documents, err := h.Store.ExportMemberRecords(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	photos, err := h.Store.ListOwnedMedia(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	return streamedExport(func(w http.ResponseWriter) {
		w.Header().Set("Content-Type", "application/zip")
		w.Header().Set("Content-Disposition", `attachment; filename="porchlight-export.zip"`)
		if err := h.writeArchive(ctx, zip.NewWriter(w), documents, photos); err != nil {
			h.Logger.Warn("export aborted", "memberId", viewerID, "error", err)
			// The status is already sent, and ending the body normally would pass for a complete download.
			panic(http.ErrAbortHandler)
		}
	}), nil
}

// writeArchive closes the archive only on success. Without its central directory, a partial one does not open.
func (h *Handler) writeArchive(ctx context.Context, archive *zip.Writer, documents []db.ExportMemberRecordsRow, photos []db.Media) error {
	readme, err := h.createEntry(archive, "README.txt", zip.Deflate)
	if err != nil {
		return err
	}
	if _, err := io.WriteString(readme, exportReadme); err != nil {
		return err
	}
	for _, document := range documents {
		if err := h.writeDocument(archive, document); err != nil {
			return fmt.Errorf("write document %s: %w", document.Name, err)
		}
	}
	for _, photo := range photos {
		if err := h.writePhoto(ctx, archive, photo); err != nil {
			return fmt.Errorf("write photo %s: %w", photo.Key, err)
		}
	}
	return archive.Close()
}

func (h *Handler) writeDocument(archive *zip.Writer, document db.ExportMemberRecordsRow) error {
	entry, err := h.createEntry(archive, document.Name+".json", zip.Deflate)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(json.RawMessage(document.Content))
}

func (h *Handler) writePhoto(ctx context.Context, archive *zip.Writer, photo db.Media) error {
	content, err := h.Blobs.OpenPhoto(ctx, photo.Key, api.MediaSizeLarge)
	// An unfinished upload has a row and no bytes.
	if errors.Is(err, apperror.ErrNotFound) && photo.ParentID == nil {
		return nil
	}
	if err != nil {
		return err
	}
	defer content.Close()
	entry, err := h.createEntry(archive, "photos/"+photo.Key+".jpg", zip.Store)
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

func (h *Handler) createEntry(archive *zip.Writer, name string, method uint16) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: h.Store.Now()})
}
