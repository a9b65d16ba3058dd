// Package threedxml reads 3DXML files, zipped or bare, whose representations are XML.
package threedxml

import (
	"bytes"
	"context"
	"errors"
	"os"
	"strings"

	"cutaway/server/internal/archive"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/importer/assembly"
	"cutaway/server/internal/importer/xmltree"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/warning"
)

const (
	manifestMember  = "Manifest.xml"
	rootElementName = "Model_3dxml"
)

// Probe reports whether content is a 3DXML document, or a ZIP whose manifest names one.
func Probe(content importer.Content) bool {
	if !archive.HasZIPSignature(content.Header) {
		return xmltree.FindRootName(content.Header) == rootElementName
	}
	zipped, err := archive.Open(content.Reader, content.Reader.Size())
	if err != nil {
		return false
	}
	rootMember, err := readManifest(zipped)
	return err == nil && importer.ParseFileName(rootMember).Extension == "3dxml"
}

// Import reads the product structure and its meshes.
func Import(ctx context.Context, source importer.Source) (*scene.Scene, error) {
	readDocument := func(ctx context.Context, loader *assembly.Loader, _ importer.File) (assembly.Document, error) {
		return readModel(ctx, loader, source)
	}
	return assembly.Family{Unit: scene.Millimetre, ReadDocument: readDocument}.Import(ctx, source)
}

// ListReferences returns the other documents of an unzipped model.
func ListReferences(_ context.Context, source importer.Source) ([]string, error) {
	members, err := openMembers(source)
	if err != nil || members.zipped != nil {
		return nil, err
	}
	root, err := xmltree.Parse(members.rootData)
	var names []string
	for target := range root.FindAll("ProductStructure", "Instance3D", "IsInstanceOf") {
		names = append(names, parseAddress(target.Text(), members.rootMember).member)
	}
	if root.Find("ProductStructure") != nil {
		names = append(names, "CATMaterialRef.3dxml", "CATRepImage.3dxml")
	}
	return names, err
}

func readModel(ctx context.Context, loader *assembly.Loader, source importer.Source) (assembly.Document, error) {
	members, err := openMembers(source)
	if err != nil {
		return assembly.Document{}, err
	}
	builder := newModelBuilder(loader, members)
	model := builder.loadDocument(members.rootMember).root
	rootID := model.Find("ProductStructure").Attribute("root")
	root := builder.buildReference(ctx, address{member: members.rootMember, id: rootID}, 0)
	switch {
	case builder.err != nil:
		return assembly.Document{}, builder.err
	case builder.binaryCount > builder.meshCount:
		return assembly.Document{}, failure.New(failure.GeometryNotSupported, "%d representations are binary", builder.binaryCount)
	case builder.binaryCount > 0:
		loader.Warnings.Add(warning.GeometrySkipped, "Left out %s in CATIA's binary format.",
			warning.FormatCount(builder.binaryCount, "shape", "shapes"))
	}
	loader.ApplyOverride(root, builder.readDefaultView(model, rootID))

	document := assembly.Document{Node: root, UpAxis: scene.ZUp}
	if strings.Contains(strings.ToLower(model.Find("Header", "Generator").Text()), "solidworks") {
		document.UpAxis = scene.YUp
	}
	return document, builder.err
}

// memberSet is the files of a model: the entries of its ZIP, or else the files of the upload.
type memberSet struct {
	source     importer.Source
	zipped     *archive.Archive
	rootMember string
	rootData   []byte
}

var errMemberMissing = errors.New("member is missing")

func openMembers(source importer.Source) (memberSet, error) {
	data, err := os.ReadFile(source.Path)
	if err != nil || !archive.HasZIPSignature(data) {
		return memberSet{source: source, rootMember: importer.GetBaseName(source.Name), rootData: data}, err
	}
	members := memberSet{source: source}
	if members.zipped, err = archive.Open(bytes.NewReader(data), int64(len(data))); err != nil {
		return members, err
	}
	if members.rootMember, err = readManifest(members.zipped); err != nil {
		return members, err
	}
	members.rootData, err = members.zipped.ReadFile(members.rootMember)
	if err == nil && xmltree.FindRootName(members.rootData) == "" {
		// 3DEXPERIENCE writes the structure of a file "with authoring data" in a binary form.
		err = failure.New(failure.GeometryNotSupported, "root member %q is not XML", members.rootMember)
	}
	return members, err
}

func readManifest(zipped *archive.Archive) (string, error) {
	data, err := zipped.ReadFile(manifestMember)
	if err != nil {
		return "", err
	}
	manifest, err := xmltree.Parse(data)
	return manifest.Find("Root").Text(), err
}

// readMember returns errMemberMissing, after recording the miss in the upload, if there is no such member.
func (m memberSet) readMember(name string) ([]byte, error) {
	if name == m.rootMember {
		return m.rootData, nil
	}
	if m.zipped != nil {
		for _, candidate := range []string{name, importer.UnescapeURI(name)} {
			if entry, found := m.zipped.Find(candidate); found {
				return entry.ReadAll()
			}
		}
	}
	if file, found := m.source.Upload.Resolve(m.source.File, name); found {
		return os.ReadFile(file.Path)
	}
	return nil, errMemberMissing
}
