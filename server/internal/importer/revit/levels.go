package revit

import (
	"cmp"
	"slices"

	"cutaway/server/internal/importer/revit/store"
	"cutaway/server/internal/scene"
)

// levelTolerance, in feet, lets an element that reaches slightly below a level still stand on it.
const levelTolerance = 1.5

type level struct {
	scene.Storey
	id store.ID
	// isStorey is false for a level that only marks a height, such as a parapet.
	isStorey bool
}

// readLevels returns the levels from the lowest to the highest.
func (m model) readLevels() []level {
	var levels []level
	for _, id := range m.listPlacedElements("Level") {
		element := m.ReadElement(id)
		storey := scene.Storey{Name: element.Get("m_text").Text(), Elevation: element.Get("m_pSurface", "m_origin").Vec3().Z}
		if element.Get("m_pSurface", "m_origin").Vec3().IsFinite() {
			levels = append(levels, level{Storey: storey, id: id, isStorey: element.Get("m_isBuildingStory").Bool()})
		}
	}
	slices.SortStableFunc(levels, func(left, right level) int { return cmp.Compare(left.Elevation, right.Elevation) })
	return levels
}

// listStoreys returns the levels that are marked as storeys, or all if none is.
func listStoreys(levels []level) []scene.Storey {
	hasStorey := slices.ContainsFunc(levels, func(candidate level) bool { return candidate.isStorey })
	var storeys []scene.Storey
	for _, candidate := range levels {
		if candidate.isStorey || !hasStorey {
			storeys = append(storeys, candidate.Storey)
		}
	}
	return storeys
}

// findLevelIndex returns the level that an element names, or else the storey that it stands on.
func findLevelIndex(levels []level, element store.Value, baseElevation float64) int {
	levelID, indexBelow := element.Get("m_assocLevelId").ID(), 0
	for index, candidate := range levels {
		if candidate.id == levelID {
			return index
		}
		if candidate.isStorey && candidate.Elevation <= baseElevation+levelTolerance {
			indexBelow = index
		}
	}
	return indexBelow
}
