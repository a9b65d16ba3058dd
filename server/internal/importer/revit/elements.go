package revit

import (
	"slices"

	"cutaway/server/internal/importer/revit/store"
)

// The classes, with their subclasses, whose elements are physical. Rooms, openings, datums, annotation and analytical
// models carry faces too.
var (
	projectClasses = []string{
		"HostObj", "FamilyInstance", "ImportInstance", "DirectShape", "FreeGeometryElem", "Text3dElem", "SiteSurface",
		"Stairs", "StairsElement", "StairsRunAndLanding", "StairsSupport", "BaseRailing", "ContinuousRail",
		"Rebar", "RebarInSystem", "RebarContainer", "RebarCoupler", "FabricSheet", "SteelProxyElement",
		"StructuralConnectionHandler", "FabricationPart", "FabricationPartInsulationLining",
	}
	// A family's walls, floors and ceilings only stand in for its host.
	familyClasses = []string{"GenSweep", "GeomCombination", "FamilyInstance", "ImportInstance", "DirectShape", "Text3dElem"}
)

// model is a project or a family.
type model struct {
	*store.Document
	// familyID is the element that owns the content of a family file. It is store.NoID in a project.
	familyID store.ID
}

func newModel(document *store.Document) model {
	for _, id := range document.ListElements("Family") {
		// A loaded or in-place family has a name.
		if family := document.ReadElement(id); family.Get("m_name").Text() == "" && family.Get("m_surrogateId").ID() == store.NoID {
			return model{document, id}
		}
	}
	return model{document, store.NoID}
}

func (m model) isFamily() bool { return m.familyID != store.NoID }

func (m model) listPhysicalElements() []store.ID {
	if !m.isFamily() {
		return m.listPlacedElements(projectClasses...)
	}
	hostID := m.ReadElement(m.familyID).Get("m_oHostFaceGeomRef", "m_elemId").ID()
	return slices.DeleteFunc(m.listPlacedElements(familyClasses...), func(id store.ID) bool { return id == hostID })
}

func (m model) listPlacedElements(classNames ...string) []store.ID {
	return slices.DeleteFunc(m.ListElements(classNames...), func(id store.ID) bool { return !m.isPlaced(m.ReadElement(id)) })
}

// isPlaced reports whether an element stands in the finished model. The others define an in-place family or a group
// type, belong to one view, are voids, were demolished, or are in a secondary design option.
func (m model) isPlaced(element store.Value) bool {
	return element.Get("m_famId").ID() == m.familyID &&
		element.Get("m_unplacedOwnerId").ID() == store.NoID &&
		element.Get("m_ownerDBViewId").ID() == store.NoID &&
		element.Get("m_demolishedPhaseId").ID() == store.NoID &&
		!element.Get("m_cutting").Bool() && !element.Get("m_invisible").Bool() &&
		m.isPrimaryOption(element.Get("m_designOptionId").ID())
}

func (m model) isPrimaryOption(optionID store.ID) bool {
	if optionID <= store.NoID {
		return true
	}
	optionSet := m.ReadElement(m.ReadElement(optionID).Get("m_DesignOptionSetId").ID())
	return optionSet.IsNull() || optionSet.Get("m_mainDesignOption").ID() == optionID
}
