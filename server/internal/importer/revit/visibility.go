package revit

import "cutaway/server/internal/importer/revit/store"

const (
	// hiddenNodeFlag marks voids, reference geometry and the forms that a family type switches off.
	hiddenNodeFlag = 0x20
	// allViewTargets, as forbidden targets, marks an instance that only ties a group to a member that draws itself.
	allViewTargets = 0x0FFE

	comparisonNotEqual = 0
	comparisonEqual    = 3

	viewTypeSetting    = 1
	detailLevelSetting = 3
	viewType3D         = 4
	detailLevelFine    = 3
)

// viewSettings describes the view that the model is drawn for.
var viewSettings = map[int64]int64{viewTypeSetting: viewType3D, detailLevelSetting: detailLevelFine}

// isNodeVisible reports whether a graphics node shows in an uncut, oblique 3D view at fine detail.
func isNodeVisible(node store.Value) bool {
	return !hasHiddenFlag(node) &&
		node.Get("m_forbiddenTarget").Int()&allViewTargets != allViewTargets &&
		evaluateConditions(node.Get("m_oConditions"))
}

// isFaceVisible is false for a face that was cut away entirely, and for reference faces such as the grid of a curtain
// wall. A hidden face beside a visible one, such as the joint of two mullions, is kept because it closes the body.
func isFaceVisible(face store.Value) bool {
	loop := face.Get("m_pFirstLoop")
	if loop.IsNull() || !hasHiddenFlag(face) {
		return !loop.IsNull()
	}
	for _, adjacent := range loop.Get("m_next", "m_pFace").Items {
		if !adjacent.IsNull() && !hasHiddenFlag(adjacent) {
			return true
		}
	}
	return false
}

func hasHiddenFlag(node store.Value) bool {
	return node.Get("m_GInfo", "m_flags").Int()&hiddenNodeFlag != 0
}

// evaluateConditions requires every condition of a filter, except that the values listed for one setting are alternatives.
func evaluateConditions(conditions store.Value) bool {
	matchesBySetting := map[int64]bool{}
	for _, condition := range conditions.Items {
		if !condition.IsInstanceOf("GConditionInt") {
			// The view is along no particular direction, cuts nothing and selects nothing, so only a negation holds.
			if !condition.Get("m_negateDirCondition").Bool() {
				return false
			}
			continue
		}
		setting, comparison := condition.Get("m_param").Int(), condition.Get("m_comp").Int()
		actual, isKnown := viewSettings[setting]
		isEqual := isKnown && actual == condition.Get("m_value").Int()
		if comparison == comparisonEqual {
			matchesBySetting[setting] = matchesBySetting[setting] || isEqual
		} else if comparison != comparisonNotEqual || isEqual {
			return false
		}
	}
	for _, hasMatch := range matchesBySetting {
		if !hasMatch {
			return false
		}
	}
	return true
}
