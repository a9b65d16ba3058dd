package step

import (
	"cmp"
	"strings"

	"cutaway/server/internal/importer/part21"
	"cutaway/server/internal/scene"
)

var predefinedColors = map[string][3]float64{
	"black": {0, 0, 0}, "red": {1, 0, 0}, "green": {0, 1, 0}, "blue": {0, 0, 1},
	"yellow": {1, 1, 0}, "magenta": {1, 0, 1}, "cyan": {0, 1, 1}, "white": {1, 1, 1},
}

// styles holds the surface colours and the visibility of a file.
type styles struct {
	// colorsByItem holds the colours of representations, bodies, shells and faces.
	colorsByItem map[part21.Entity]*scene.Color
	// colorsByContext holds the colours of single occurrences, under their usage, relationship or representation.
	colorsByContext map[part21.Entity]*scene.Color
	// isInvisible holds the representations and bodies that the author hid.
	isInvisible map[part21.Entity]bool
}

func indexStyles(file *part21.File) styles {
	index := styles{colorsByItem: map[part21.Entity]*scene.Color{}, colorsByContext: map[part21.Entity]*scene.Color{}}
	// Later types override earlier ones.
	for _, typeName := range []string{"STYLED_ITEM", "OVER_RIDING_STYLED_ITEM", "CONTEXT_DEPENDENT_OVER_RIDING_STYLED_ITEM"} {
		for styledItem := range file.All(typeName) {
			for assignment := range styledItem.FollowAll(1) {
				index.addAssignment(styledItem, assignment)
			}
		}
	}
	index.isInvisible = indexInvisibleItems(file)
	delete(index.colorsByItem, part21.Entity{})
	delete(index.colorsByContext, part21.Entity{})
	return index
}

func indexInvisibleItems(file *part21.File) map[part21.Entity]bool {
	isInvisible := map[part21.Entity]bool{}
	for invisibility := range file.All("INVISIBILITY") {
		for target := range invisibility.FollowAll(0) {
			switch target.Type() {
			case "STYLED_ITEM", "OVER_RIDING_STYLED_ITEM":
				isInvisible[target.Follow(2)] = true
			case "PRESENTATION_LAYER_ASSIGNMENT":
				for item := range target.FollowAll(2) {
					isInvisible[item] = true
				}
			default:
				isInvisible[target] = true
			}
		}
	}
	return isInvisible
}

func (s styles) addAssignment(styledItem, assignment part21.Entity) {
	color := readSurfaceColor(assignment)
	item, occurrencePath := styledItem.Follow(2), styledItem.At(4)
	switch {
	case color == nil:
	case assignment.Type() == "PRESENTATION_STYLE_BY_CONTEXT" && assignment.Follow(1).Type() == "SHAPE_REPRESENTATION":
		s.colorsByContext[assignment.Follow(1)] = color
	case !occurrencePath.IsSet():
		s.colorsByItem[item] = color
	case occurrencePath.Len() == 1 && item.Type() != "ADVANCED_FACE":
		s.colorsByContext[occurrencePath.At(0).Entity()] = color
	}
}

// readSurfaceColor returns the surface colour of a presentation style assignment, or nil.
func readSurfaceColor(assignment part21.Entity) *scene.Color {
	var fillColor, renderingColor part21.Entity
	transparency := 0.0
	for usage := range assignment.FollowAll(0) {
		for element := range usage.FindRecord("SURFACE_STYLE_USAGE").At(1).Entity().FollowAll(1) {
			switch element.Type() {
			case "SURFACE_STYLE_FILL_AREA":
				fillColor = cmp.Or(fillColor, element.Follow(0).At(1).At(0).Entity().Follow(1))
			case "SURFACE_STYLE_RENDERING", "SURFACE_STYLE_RENDERING_WITH_PROPERTIES":
				renderingColor = element.Follow(1)
				for property := range element.FollowAll(2) {
					transparency = max(transparency, property.FindRecord("SURFACE_STYLE_TRANSPARENT").At(0).Float())
				}
			}
		}
	}
	definition := cmp.Or(fillColor, renderingColor)
	channels, found := predefinedColors[strings.ToLower(definition.At(0).Text())]
	if definition.Type() == "COLOUR_RGB" {
		channels = [3]float64{definition.At(1).Float(), definition.At(2).Float(), definition.At(3).Float()}
	} else if !found {
		return nil
	}
	return new(scene.NewColor(channels[0], channels[1], channels[2], 1-transparency))
}
