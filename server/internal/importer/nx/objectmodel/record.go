package objectmodel

import "bytes"

const (
	// leadingFlagsFileVersion is the file version of NX 8.5, since which the flags precede the colour and the layer.
	leadingFlagsFileVersion = 50
	blankedFlag             = 0x04
	// maxUserLayer is the last layer that can be shown. NX keeps auxiliary bodies on higher ones.
	maxUserLayer = 256
	// aliveStatus is the status of an entity that is part of the model, as opposed to one that a feature has consumed.
	aliveStatus = 3
)

// Record is a stored object. It holds the fields of its base classes and then its own, without names or separators.
type Record struct {
	section  *Section
	class    *class
	index    int
	objectID int
	data     []byte
}

// EntityType is the type and subtype of an entity, as the NX Open API numbers them.
type EntityType struct{ Type, Subtype int }

// IsInstanceOf reports whether the record, which may be nil, has the named class or one derived from it.
func (r *Record) IsInstanceOf(className string) bool {
	return r != nil && r.class.derivesFrom(className)
}

// ReadFields returns a reader at the first field.
func (r *Record) ReadFields() FieldReader {
	fields := r.section.NewFieldReader(r.data)
	fields.record = r
	return fields
}

// ReadEntityFields returns a reader of the fields that follow the common ones of an entity. The reader has failed if
// the record is not a live entity of that type.
//
// An entity starts with its attachments. They may have any class, and the file does not describe the fields of a class,
// so they cannot be skipped. The common fields after them are located by their known values instead.
func (r *Record) ReadEntityFields(entityType EntityType) FieldReader {
	fields := r.readFieldsAfter(r.section.encodeIntegers(2, entityType.Type, entityType.Subtype, aliveStatus, 0))
	if fields.Err() != nil && r.section.Version == minVersion { // Early writers of this version store the type last.
		return r.readFieldsAfter(r.section.encodeIntegers(2, entityType.Subtype, aliveStatus, 0, entityType.Type))
	}
	return fields
}

// DisplayState holds the fields of a displayable entity.
type DisplayState struct {
	// IsInModel is false for an entity that is auxiliary, or that a feature has consumed.
	IsInModel  bool
	IsHidden   bool
	ColorIndex int
}

// ReadDisplayState reads the fields with which a displayable entity continues after ReadEntityFields.
func (r FieldReader) ReadDisplayState() DisplayState {
	var flags, colorIndex, layer int
	if r.record.section.fileVersion >= leadingFlagsFileVersion {
		flags, colorIndex, layer = r.ReadNumber(), r.ReadShort(), r.ReadShort()
	} else {
		colorIndex, layer, flags = r.ReadShort(), r.ReadShort(), r.ReadShort()
	}
	return DisplayState{IsInModel: r.Err() == nil && layer <= maxUserLayer, IsHidden: flags&blankedFlag != 0, ColorIndex: colorIndex}
}

// ReadAttachment returns a reader of the value of the attachment ("record area") with the given descriptor. The reader
// has failed if the record has none.
func (r *Record) ReadAttachment(descriptor int) FieldReader {
	return r.readFieldsAfter(r.section.encodeIntegers(4, descriptor))
}

func (r *Record) readFieldsAfter(knownFields []byte) FieldReader {
	fields := r.ReadFields()
	if offset := bytes.Index(r.data, knownFields); offset >= 0 {
		fields.SeekTo(offset + len(knownFields))
	} else {
		fields.Failf("record %d of class %s lacks the fields %x", r.index, r.class.name, knownFields)
	}
	return fields
}
