package httpapi

import (
	"time"

	"cutaway/server/api"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/job"
	"cutaway/server/internal/model"
	"cutaway/server/internal/warning"
)

// mapSlice never returns nil, which JSON would encode as null instead of [].
func mapSlice[From, To any](items []From, transform func(From) To) []To {
	results := make([]To, len(items))
	for index, item := range items {
		results[index] = transform(item)
	}
	return results
}

// toAPITime reduces a time to UTC milliseconds, the precision of a JavaScript Date.
func toAPITime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Millisecond)
}

func formatModelPath(source model.Model, resource string) string {
	return "/models/" + source.ID.String() + "/" + resource
}

func toAPIModel(source model.Model) api.Model {
	result := api.Model{
		ID:              source.ID,
		OwnerID:         source.OwnerID,
		Name:            source.Name,
		FileName:        source.FileName,
		SourceFormat:    source.SourceFormat,
		SourceSizeBytes: source.SourceSizeBytes,
		Dimension:       api.Dimension(source.Dimension),
		Origin:          api.ModelOriginUpload,
		Status:          api.ModelStatus(source.Status),
		StatusHistory:   mapSlice(source.StatusHistory, toAPIStatusChange),
		Progress:        source.Progress,
		Attempt:         source.Attempt,
		MaxAttempts:     job.GetMaxAttempts(source),
		MissingFiles:    []string{},
		RootCandidates:  []string{},
		Warnings:        []api.Warning{},
		CreditCost:      source.CreditCost,
		CreatedAt:       toAPITime(source.CreatedAt),
		UpdatedAt:       toAPITime(source.UpdatedAt),
	}
	if cause := source.Failure; cause != nil {
		result.ErrorCode = new(api.ErrorCode(cause.Code))
		result.MissingFiles = append(result.MissingFiles, cause.MissingFiles...)
		result.RootCandidates = append(result.RootCandidates, cause.RootCandidates...)
	}
	if processed := source.Package; processed != nil {
		result.CreditsCharged = source.CreditCost
		result.PackageID = &processed.ID
		result.ProcessedPath = new(formatModelPath(source, "package"))
		result.ProcessedSizeBytes = source.PackageSizeBytes
		result.UnpackedSizeBytes = &processed.UnpackedSizeBytes
		result.ComponentCount = &processed.ComponentCount
		result.TriangleCount = &processed.TriangleCount
		result.SheetCount = &processed.SheetCount
		result.Warnings = mapSlice(processed.Warnings, toAPIWarning)
		if processed.HasThumbnail {
			result.ThumbnailPath = new(formatModelPath(source, "thumbnail"))
		}
	}
	return result
}

func toAPIStatusChange(source model.StatusChange) api.StatusChange {
	return api.StatusChange{Status: api.ModelStatus(source.Status), At: toAPITime(source.At)}
}

func toAPIWarning(source warning.Warning) api.Warning {
	return api.Warning{Code: string(source.Code), Detail: source.Detail}
}

func toAPIFormat(source convert.FormatInfo) api.Format {
	return api.Format{Name: source.Name, Category: source.Category, Extensions: source.Extensions, Dimension: api.Dimension(source.Dimension)}
}

func toAPITransaction(source credit.Transaction) api.CreditTransaction {
	return api.CreditTransaction{
		ID:        source.ID,
		UserID:    source.UserID,
		Amount:    source.Amount,
		Reason:    api.CreditReason(source.Reason),
		ModelID:   source.ModelID,
		ModelName: source.ModelName,
		Reserved:  source.Reserved,
		CreatedAt: toAPITime(source.CreatedAt),
	}
}
