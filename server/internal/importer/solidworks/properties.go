package solidworks

import (
	"cmp"
	"slices"
	"strings"

	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/propertyset"
	"cutaway/server/internal/scene"
)

const (
	userDefinedFormatID = "{D5CDD505-2E9C-101B-9397-08002B2CF9AE}"
	customPropertyGroup = "Custom properties"
)

// unitsByCode maps the values of swLengthUnit_e that are not shown as millimetres.
var unitsByCode = map[string]scene.Unit{"2": scene.Metre, "3": scene.Inch, "4": scene.Foot, "5": scene.Foot}

func readDisplayUnit(streams container) scene.Unit {
	for _, property := range readNamedValues(streams, "docProps/ISolidWorksInformation.xml", "ISolidWorksInformation") {
		if property.Name == "SW_UnitsLinear" {
			return cmp.Or(unitsByCode[property.Value], scene.Millimetre)
		}
	}
	return scene.Millimetre
}

// readProperties returns the material and the custom properties of the active configuration. A model does not need
// them, so an unreadable stream counts as an absent one.
func readProperties(streams container) []scene.Property {
	manifest, _ := readXML(streams, "swXmlContents/Features")
	keywords, _ := readXML(streams, "swXmlContents/KeyWords")
	active := findActiveConfiguration(manifest)

	var properties []scene.Property
	for configuration := range keywords.FindAll("Configuration") {
		// Each language writes "no material" in angle brackets.
		material := configuration.Attribute("Material")
		if configuration.Attribute("Name") == active.Attribute("swName") && !strings.HasSuffix(material, ">") {
			properties = assembly.AppendProperty(nil, assembly.MaterialProperty, material)
		}
	}
	configurationStream := "Config-" + active.Attribute("swID") + "-Properties"
	isListed := map[string]bool{}
	for _, property := range slices.Concat(
		readNamedValues(streams, "docProps/"+configurationStream+".xml", configurationStream),
		readNamedValues(streams, "docProps/custom.xml", "DocumentSummaryInformation"),
	) {
		if property.Name != "" && property.Value != "" && !isListed[property.Name] {
			isListed[property.Name] = true
			properties = append(properties, property)
		}
	}
	return properties
}

// readNamedValues reads a user-defined property section, which the ZIP container stores as XML.
func readNamedValues(streams container, xmlStream, compoundStream string) []scene.Property {
	var properties []scene.Property
	root, _ := readXML(streams, xmlStream)
	for section := range root.FindAll("propertySection") {
		for property := range section.FindAll("property") {
			if values := property.Children(); len(values) > 0 && strings.EqualFold(section.Attribute("fmtid"), userDefinedFormatID) {
				properties = append(properties, scene.Property{Group: customPropertyGroup, Name: property.Attribute("name"), Value: values[0].Text()})
			}
		}
	}
	data, _ := streams.readStream(compoundStream)
	for _, property := range propertyset.Parse(data) {
		if property.FormatID == propertyset.UserDefinedFormatID {
			properties = append(properties, scene.Property{Group: customPropertyGroup, Name: property.Name, Value: property.Value})
		}
	}
	return properties
}
